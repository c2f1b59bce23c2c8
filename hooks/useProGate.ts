import { router } from 'expo-router';
import { create } from 'zustand';

import { isActionAllowed, type TierAction } from '@/models/tier';
import { getUpgradePath } from '@/utils/routes';

import { useSettings } from './useSettings';

/** The action that opened Upgrade. Upgrade runs it after a purchase and clears it on exit. */
export const usePendingActionStore = create<{ pendingAction: (() => void) | null }>(() => ({
  pendingAction: null,
}));

export function openUpgrade(pendingAction: (() => void) | null = null, themeId?: string): void {
  usePendingActionStore.setState({ pendingAction });
  router.push(getUpgradePath(themeId));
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
