import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useCallback, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, sizes, spacing } from '@/constants/theme';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useSheetPresentation } from '@/hooks/useSheetPresentation';

import { SheetBackdrop } from './SheetBackdrop';
import { SheetContainer } from './SheetContainer';
import { SheetContext } from './SheetContext';
import { HANDLE_HEIGHT, SheetBackground, SheetHandle } from './SheetDecorations';

const MAX_HEIGHT_RATIO = 0.85;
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
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      animationConfigs={ANIMATION}
      enablePanDownToClose={canSwipeToClose}
      activeOffsetY={DRAG_THRESHOLD}
      onDismiss={requestClose}
      backdropComponent={renderBackdrop}
      containerComponent={renderContainer}
      style={{ marginHorizontal: Math.max(0, (window.width - sizes.sheetWidth) / 2) }}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetView>
        <View role="dialog" aria-modal onAccessibilityEscape={requestClose} style={contentStyle}>
          <SheetContext value={controls}>{children}</SheetContext>
        </View>
      </BottomSheetView>
    </BottomSheetModal>
  );
}
