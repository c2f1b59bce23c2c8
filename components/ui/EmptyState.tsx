import { type PropsWithChildren, type ReactNode, useId } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { radii, sizes, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useTheme } from '@/hooks/theme/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function PendantLamp({ icon }: { icon: IconName }): ReactNode {
  const { accent } = useTheme().palette;
  const styles = useStyles();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={140} height={112} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={accent} stopOpacity={0.42} />
            <Stop offset="1" stopColor={accent} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        <Path d="M54 27h32l34 83H20z" fill={`url(#${gradientId})`} />
        <Path d="M70 1v8M50 27a20 18 0 0 1 40 0zM6 111h128" stroke={accent} strokeWidth={1.5} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={32} color="accent" />
      </View>
    </View>
  );
}

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Fills the available space. The children, such as a button, follow the message. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.content}>
        <PendantLamp icon={icon} />
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {message}
        </AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ palette, isAnimated }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    paddingBottom: sizes.actionBarClearance + spacing.xxxl,
  },
  content: {
    width: '100%',
    maxWidth: 360,
    gap: 6,
    padding: spacing.xxl,
    borderRadius: radii.sheet,
    backgroundColor: isAnimated ? palette.surface : undefined,
  },
  illustration: { alignItems: 'center', marginBottom: spacing.md },
  icon: { position: 'absolute', bottom: spacing.lg },
  actions: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.md },
}));
