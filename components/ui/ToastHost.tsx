import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { durations, radii, shadows, sizes, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { hideToast, useToastStore } from '@/hooks/toastStore';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { applyAlpha } from '@/utils/color';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const MESSAGE_TIMEOUT_MS = 5000;
const ACTION_TIMEOUT_MS = 10_000;
/** A screen reader user reaches the action only after the screen's other controls. */
const SCREEN_READER_ACTION_TIMEOUT_MS = 60_000;
const ACTION_BAR_OFFSET = sizes.button + spacing.xl;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const keyboardHeight = useKeyboardHeight();
  const toast = useToastStore((state) => state.toast);
  const actionTimeoutMs = useDeviceState((state) =>
    state.isScreenReaderEnabled ? SCREEN_READER_ACTION_TIMEOUT_MS : ACTION_TIMEOUT_MS,
  );

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, toast.action ? actionTimeoutMs : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, actionTimeoutMs]);

  if (!toast) return null;
  const { message, tone, action } = toast;
  const bottom = Math.max(bottomInset, keyboardHeight) + ACTION_BAR_OFFSET;

  return (
    <View style={[styles.container, { bottom }]}>
      <Animated.View entering={FadeInDown.duration(durations.medium)} style={styles.toast}>
        {tone === 'error' && <Icon name="alert-circle" color="danger" />}
        <AppText role="alert" variant="bodySmallMedium" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            variant="text"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.sheetWidth,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.container,
    borderWidth: 1,
    borderColor: applyAlpha(palette.accent, 0.34),
    backgroundColor: palette.surfaceRaised,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
