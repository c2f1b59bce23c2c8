import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { playHaptic } from '@/hooks/playHaptic';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { i18n } from '@/locales/i18n';
import type { SummaryTarget } from '@/models/summary';
import { generateSummary } from '@/services/summaries/generateSummary';
import { hasSummaryConsent } from '@/services/summaries/summaryService';

interface SummaryRequestState {
  status: 'idle' | 'awaitingConsent' | 'pending';
  /** The failure of the last request, unless it was cancelled. */
  error: Error | null;
  startRequest: () => void;
  cancelRequest: () => void;
}

function announceOutcome(error: Error | null): void {
  playHaptic(error ? 'error' : 'success');
  AccessibilityInfo.announceForAccessibility(
    i18n.t(error ? 'summaries.error.title' : 'summaries.ready'),
  );
}

/** A started request waits for consent, then runs. Unmounting aborts it. */
export function useSummaryRequest(
  target: SummaryTarget,
  startsOnMount: boolean,
): SummaryRequestState {
  const services = useServices();
  const queryClient = useQueryClient();
  const hasConsent = useSettings((settings) =>
    hasSummaryConsent(settings, services.summaryService),
  );
  const isOnline = useDeviceState((state) => state.isOnline);
  // Consent would be of no use offline. generateSummary then rejects at once, and sends nothing.
  const asksForConsent = !hasConsent && isOnline;
  const [isStarted, setIsStarted] = useState(startsOnMount);
  const { mutate, reset, error } = useMutation({
    mutationFn: (signal: AbortSignal) => generateSummary(services, target, signal),
    // Waiting for the refetch keeps the previous summary from showing again before the new one.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['records', 'summary'] }),
    meta: { hasInlineError: true },
  });

  useEffect(() => {
    if (!isStarted || asksForConsent) return undefined;
    const controller = new AbortController();
    mutate(controller.signal, {
      onSettled: (_result, requestError) => {
        setIsStarted(false);
        announceOutcome(requestError);
      },
    });
    return () => controller.abort();
  }, [isStarted, asksForConsent, mutate]);

  const startedStatus = asksForConsent ? 'awaitingConsent' : 'pending';
  return {
    status: isStarted ? startedStatus : 'idle',
    error,
    startRequest: () => setIsStarted(true),
    cancelRequest: () => {
      reset();
      setIsStarted(false);
    },
  };
}
