import { trimEnd } from 'es-toolkit';

import { SUMMARY_PATH, type SummaryRequest, summaryResponseSchema } from '@/models/summaryRequest';
import type { PurchaseService } from '@/services/purchases/purchaseService';

import { SummaryRateLimitError, type SummaryService } from './summaryService';

/** Longer than the server's model timeout, so that the server normally reports the failure. */
const REQUEST_TIMEOUT_MS = 45_000;

export interface SummaryServerConfig {
  url: string;
  providerName: string;
}

export function createHttpSummaryService(
  { url, providerName }: SummaryServerConfig,
  purchaseService: Pick<PurchaseService, 'getEntitlement'>,
): SummaryService {
  return {
    providerName,
    summarizeTexts: async (targetType, texts, signal) => {
      const entitlement = await purchaseService.getEntitlement();
      if (!entitlement) throw new Error('The store reports no active subscription');

      const request: SummaryRequest = { targetType, texts, providerName, proof: entitlement.proof };
      const response = await fetch(`${trimEnd(url, '/')}${SUMMARY_PATH}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(request),
        signal: AbortSignal.any([signal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]),
      });
      if (response.ok) return summaryResponseSchema.parse(await response.json());

      const message = `The summary server responded with status ${response.status}`;
      throw response.status === 429 ? new SummaryRateLimitError(message) : new Error(message);
    },
  };
}
