import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LabelBacking } from '@/components/ui/LabelBacking';
import { spacing } from '@/constants/theme';
import { useDeviceState } from '@/hooks/useDeviceState';

/** Names the device setting that is stopping the scenes, if there is one. */
export function StillSceneNotice(): ReactNode {
  const { t } = useTranslation();
  const isReducedMotion = useDeviceState((state) => state.isReducedMotion);
  const isLowPower = useDeviceState((state) => state.isLowPower);
  if (!isReducedMotion && !isLowPower) return null;

  return (
    <LabelBacking style={styles.notice}>
      <AppText variant="caption" color="textSecondary" align="center">
        {t(isReducedMotion ? 'themes.pausedByReducedMotion' : 'themes.pausedByLowPower')}
      </AppText>
    </LabelBacking>
  );
}

const styles = StyleSheet.create({ notice: { alignSelf: 'center', marginTop: spacing.lg } });
