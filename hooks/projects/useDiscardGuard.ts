import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  /** True while a navigation waits for the user's confirmation. */
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Lets the screen close without confirmation, once its changes are saved. */
  disableGuard: () => void;
}

/** While `hasChanges`, blocks every navigation that removes the screen, including Android's Back. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A ref, because the caller navigates before the next render.
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isDisabledRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isConfirming: blockedAction !== null,
    confirmDiscard: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(null),
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}
