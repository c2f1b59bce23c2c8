import Constants from 'expo-constants';

import type { PurchaseService } from '@/services/purchases/purchaseService';
import {
  createHttpSummaryService,
  type SummaryServerConfig,
} from '@/services/summaries/createHttpSummaryService';
import type { SummaryService } from '@/services/summaries/summaryService';

/** Returns null in a build that names no server. app.config.ts validates the values. */
export function createSummaryService(purchaseService: PurchaseService): SummaryService | null {
  const config: SummaryServerConfig | undefined = Constants.expoConfig?.extra?.summaryServer;
  return config ? createHttpSummaryService(config, purchaseService) : null;
}
