import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useSheetControls } from '@/components/ui/sheet/SheetContext';
import { playHaptic } from '@/hooks/playHaptic';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useServices } from '@/hooks/useServices';
import type { SyncState } from '@/models/sync';

interface ActionButtonProps extends ButtonProps {
  action: () => Promise<void>;
}

function ActionButton({ action, isLoading, ...buttonProps }: ActionButtonProps): ReactNode {
  const { mutate, isPending } = useExclusiveMutation({ mutationFn: action });

  function runAction(): void {
    playHaptic('impact');
    mutate();
  }

  return <Button {...buttonProps} isLoading={isPending || isLoading} onPress={runAction} />;
}

export function SyncActions({ state }: { state: SyncState }): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useServices();
  const { requestClose } = useSheetControls();
  const isOtherAccount = state === 'differentAccount' || state === 'accountDeclined';

  return (
    <>
      {state === 'consentRequired' && (
        <ActionButton label={t('sync.actions.turnOn')} action={syncEngine.requestConsent} />
      )}
      {isOtherAccount && (
        <ActionButton
          label={t('sync.actions.acceptAccount')}
          action={() => syncEngine.answerAccountQuestion('accept')}
        />
      )}
      {isOtherAccount && (
        <ActionButton
          variant="secondary"
          label={t('sync.actions.declineAccount')}
          action={() => syncEngine.answerAccountQuestion('decline').then(requestClose)}
        />
      )}
      {state !== 'consentRequired' && !isOtherAccount && (
        <ActionButton
          icon="sync-outline"
          label={t('sync.actions.syncNow')}
          disabled={state === 'offline'}
          isLoading={state === 'syncing'}
          action={syncEngine.syncNow}
        />
      )}
    </>
  );
}
