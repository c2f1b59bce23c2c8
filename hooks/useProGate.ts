import { router, useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { isActionAllowed, type TierAction } from '@/models/tier';
import { getUpgradePath } from '@/utils/routes';

import { useServices } from './useServices';
import { useSettings } from './useSettings';

/** The action that opened Upgrade. A function cannot be a route parameter. */
let pendingAction: (() => void) | null = null;

export function openUpgrade(performAction: (() => void) | null = null, themeId?: string): void {
  pendingAction = performAction;
  Keyboard.dismiss();
  // Unlike push, navigate opens only one screen after a double tap.
  router.navigate(getUpgradePath(themeId));
}

/** When the calling screen closes, runs the pending action for a Pro user and otherwise drops it. */
export function usePendingActionOnExit(): void {
  const navigation = useNavigation();
  const { settingsStore } = useServices();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const performAction = pendingAction;
        pendingAction = null;
        // Deferred until the action's own screen has the focus again.
        if (performAction && settingsStore.getSettings().isPro) setTimeout(performAction, 0);
      }),
    [navigation, settingsStore],
  );
}

interface ProGate {
  isLocked: boolean;
  /** Runs `performAction` now when the tier allows it, otherwise after a purchase. */
  runOrUpgrade: (performAction: () => void) => void;
}

export function useProGate(action: TierAction): ProGate {
  const isLocked = useSettings((settings) => !isActionAllowed(settings, action));
  const themeId = action.type === 'useTheme' ? action.themeId : undefined;
  return {
    isLocked,
    runOrUpgrade: (performAction) =>
      isLocked ? openUpgrade(performAction, themeId) : performAction(),
  };
}
