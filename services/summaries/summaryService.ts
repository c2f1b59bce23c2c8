import type { Settings } from '@/models/settings';
import type { SummaryResponse, SummaryTargetType } from '@/models/summaryRequest';

export interface SummaryService {
  /** The company whose model receives the notes. The consent text names it. */
  providerName: string;
  /** Rejects when the service is unreachable or refuses, and when `signal` aborts. */
  summarizeTexts: (
    targetType: SummaryTargetType,
    texts: string[],
    signal: AbortSignal,
  ) => Promise<SummaryResponse>;
}

export function hasSummaryConsent(settings: Settings, service: SummaryService | null): boolean {
  return service !== null && settings.consentedProviderName === service.providerName;
}

/** A refusal that an immediate retry cannot overcome. */
export class SummaryRateLimitError extends Error {
  override name = 'SummaryRateLimitError';
}
