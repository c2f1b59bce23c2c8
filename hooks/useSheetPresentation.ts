import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { type RefObject, useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { create } from 'zustand';

/** The number of open sheets. While it is positive, screen readers must skip the screens. */
export const useOpenSheetCount = create<number>(() => 0);

interface SheetPresentation {
  modalRef: RefObject<BottomSheetModal | null>;
  /** Calls the latest `onClose`. Its identity is stable. */
  requestClose: () => void;
}

/** Presents the modal on mount. The library animates it out after the caller unmounts. */
export function useSheetPresentation(onClose: () => void): SheetPresentation {
  const modalRef = useRef<BottomSheetModal>(null);
  const onCloseRef = useRef<(() => void) | null>(null);

  useLayoutEffect(() => {
    onCloseRef.current = onClose;
    // The library reports the dismissal after its animation, when another sheet may be open.
    return () => {
      onCloseRef.current = null;
    };
  }, [onClose]);

  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useEffect(() => {
    void KeyboardController.dismiss();
    modalRef.current?.present();
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  return { modalRef, requestClose };
}
