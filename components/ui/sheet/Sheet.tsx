import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useCallback, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, radii, sizes, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useSheetPresentation } from '@/hooks/useSheetPresentation';
import { applyAlpha } from '@/utils/color';

import { SheetBackdrop } from './SheetBackdrop';
import { SheetContainer } from './SheetContainer';
import { SheetContext } from './SheetContext';

const MAX_HEIGHT_RATIO = 0.85;
const HANDLE_HEIGHT = 20;
// Larger than the platforms' scroll threshold, so that a scrollable body takes the gesture first.
const DRAG_THRESHOLD: [number, number] = [-18, 18];
const ANIMATION = { duration: durations.long, easing: Easing.out(Easing.exp) };

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called for the close button, the backdrop, a downward swipe and Android's Back. */
  onClose: () => void;
  /** Pass false while a form has unsaved input: a swipe cannot be cancelled by `onClose`. */
  canSwipeToClose?: boolean;
}

/**
 * A bottom sheet that fits its content and stays above the keyboard. Compose it from SheetHeader,
 * SheetBody and SheetFooter. The children mount on opening and render in a root portal, outside
 * the screen's contexts; keep the state of text inputs inside them.
 */
export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  return isOpen ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  onClose,
  canSwipeToClose = true,
  children,
}: Omit<SheetProps, 'isOpen'>): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { modalRef, requestClose, isOpenStore } = useSheetPresentation(onClose);
  const controls = useMemo(() => ({ requestClose }), [requestClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={requestClose} />,
    [requestClose],
  );
  const renderContainer = useCallback(
    (props: PropsWithChildren) => <SheetContainer {...props} isOpenStore={isOpenStore} />,
    [isOpenStore],
  );

  const maxHeight =
    keyboardHeight > 0 ? window.height - insets.top : window.height * MAX_HEIGHT_RATIO;
  const contentStyle = {
    maxHeight: maxHeight - HANDLE_HEIGHT,
    paddingBottom: Math.max(insets.bottom, keyboardHeight + spacing.lg),
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      animationConfigs={ANIMATION}
      enablePanDownToClose={canSwipeToClose}
      activeOffsetY={DRAG_THRESHOLD}
      onDismiss={requestClose}
      backdropComponent={renderBackdrop}
      containerComponent={renderContainer}
      style={{ marginHorizontal: Math.max(0, (window.width - sizes.sheetWidth) / 2) }}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
    >
      <BottomSheetView>
        <View role="dialog" aria-modal onAccessibilityEscape={requestClose} style={contentStyle}>
          <SheetContext value={controls}>{children}</SheetContext>
        </View>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.surfaceRaised,
    boxShadow: `0 -1px 0 ${applyAlpha(palette.accent, 0.3)}`,
  },
  handle: { height: HANDLE_HEIGHT, padding: 0, justifyContent: 'center' },
  handleIndicator: { width: 42, height: 4, backgroundColor: applyAlpha(palette.textPrimary, 0.22) },
}));
