import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durations, spacing } from '@/constants/theme';
import { playHaptic } from '@/hooks/playHaptic';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { LabelBacking } from './LabelBacking';

export function FieldError({ message }: { message: string }): ReactNode {
  useEffect(() => {
    playHaptic('warning');
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Animated.View entering={FadeIn.duration(durations.short)} style={styles.container}>
      <LabelBacking style={styles.row}>
        <Icon name="alert-circle" size={16} color="danger" />
        <AppText role="alert" variant="bodySmall" color="danger" style={styles.message}>
          {message}
        </AppText>
      </LabelBacking>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flexShrink: 1 },
});
