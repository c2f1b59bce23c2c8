import type { CloudFactory } from '@/test/sync/support/testCloud';

import { CASE_COUNT, runSyncSimulation, SEED } from './runSyncSimulation';

const TIMEOUT_PER_CASE_MS = 10_000;

/** Declares the property test. SYNC_CASE_COUNT and SYNC_SEED select its cases. */
export function describeSyncSimulation(storeName: string, createCloud: CloudFactory) {
  describe(`sync simulation: ${storeName}`, () => {
    test(
      `three devices converge and lose nothing in ${CASE_COUNT} cases of seed ${SEED}`,
      () => runSyncSimulation(createCloud),
      CASE_COUNT * TIMEOUT_PER_CASE_MS,
    );
  });
}
