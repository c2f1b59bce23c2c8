import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { showToast } from '@/hooks/toastStore';
import { useProGate } from '@/hooks/useProGate';
import { useServices } from '@/hooks/useServices';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { hasSummaryConsent } from '@/services/summaries/summaryService';

import { ConsentTerms } from './ConsentTerms';

/** The Settings row that gives or withdraws the consent to send notes. */
export function SummaryConsentRow(): ReactNode {
  const { t } = useTranslation();
  const { summaryService } = useServices();
  const hasConsent = useSettings((settings) => hasSummaryConsent(settings, summaryService));
  const updateSettings = useUpdateSettings();
  const { isLocked, runOrUpgrade } = useProGate({ type: 'generateSummary' });
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = (): void => setIsOpen(true);
  const closeSheet = (): void => setIsOpen(false);

  const rowProps = { icon: 'sparkles-outline', title: t('summaries.settings.title') } as const;
  if (!summaryService) {
    return <ListRow {...rowProps} subtitle={t('summaries.notConfigured.title')} />;
  }
  const { providerName } = summaryService;

  function giveConsent(): void {
    updateSettings({ consentedProviderName: providerName });
    closeSheet();
  }

  function withdrawConsent(): void {
    updateSettings({ consentedProviderName: null });
    showToast({ message: t('summaries.settings.withdrawn') });
    closeSheet();
  }

  return (
    <>
      {/* Withdrawal stays available after Pro lapses. */}
      <ListRow
        {...rowProps}
        subtitle={t(`summaries.settings.${hasConsent ? 'withConsent' : 'withoutConsent'}`)}
        isLocked={isLocked && !hasConsent}
        onPress={hasConsent ? openSheet : () => runOrUpgrade(openSheet)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet}>
        {hasConsent ? (
          <ConsentTerms title={t('summaries.settings.allowedTitle')} providerName={providerName}>
            <Button
              variant="secondary"
              label={t('summaries.settings.withdraw')}
              onPress={withdrawConsent}
            />
            <Button variant="text" label={t('summaries.settings.keep')} onPress={closeSheet} />
          </ConsentTerms>
        ) : (
          <ConsentTerms title={t('summaries.consent.title')} providerName={providerName}>
            <Button label={t('summaries.settings.allow')} onPress={giveConsent} />
            <Button variant="text" label={t('summaries.consent.decline')} onPress={closeSheet} />
          </ConsentTerms>
        )}
      </Sheet>
    </>
  );
}
