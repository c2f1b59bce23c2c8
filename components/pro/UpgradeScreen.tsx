import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { usePendingActionOnExit } from '@/hooks/useProGate';
import { useSettings } from '@/hooks/useSettings';

import { UpgradeBackground } from './UpgradeBackground';
import { UpgradeOffer } from './UpgradeOffer';
import { UpgradeSuccess } from './UpgradeSuccess';

export function UpgradeScreen(): ReactNode {
  const isPro = useSettings((settings) => settings.isPro);
  usePendingActionOnExit();
  return (
    <Screen background={<UpgradeBackground />}>
      {isPro ? <UpgradeSuccess /> : <UpgradeOffer />}
    </Screen>
  );
}
