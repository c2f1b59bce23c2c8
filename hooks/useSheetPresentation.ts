import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { type RefObject, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { create, createStore, type StoreApi } from 'zustand';

/** The number of open sheets. While it is positive, screen readers must skip the screens. */
export const useOpenSheetCount = create<number>(() => 0);

interface SheetPresentation {
  modalRef: RefObject<BottomSheetModal | null>;
  /** Calls the latest `onClose`. Its identity is stable. */
  requestClose: () => void;
  /** A store, because the content outlives the caller and then receives no props. */
  isOpenStore: StoreApi<boolean>;
}

/** Presents the modal on mount and dismisses it on unmount. */
export function useSheetPresentation(onClose: () => void): SheetPresentation {
  const modalRef = useRef<BottomSheetModal>(null);
  const onCloseRef = useRef<(() => void) | null>(null);
  const [isOpenStore] = useState(() => createStore(() => false));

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
    const modal = modalRef.current;
    modal?.present();
    isOpenStore.setState(true);
    useOpenSheetCount.setState((count) => count + 1);
    return () => {
      // Without this, the library keeps a sheet that unmounts before its first layout on screen.
      modal?.dismiss();
      isOpenStore.setState(false);
      useOpenSheetCount.setState((count) => count - 1);
    };
  }, [isOpenStore]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  return { modalRef, requestClose, isOpenStore };
}
