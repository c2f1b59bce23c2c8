import { createMemoryCloud } from '@/test/sync/support/testCloud';

import { CASE_COUNT, runSyncSimulation, SEED } from './runSyncSimulation';

// The entry for long runs, which need neither Jest's sandbox nor its timeout.
void runSyncSimulation(() => createMemoryCloud({ pageSize: 8 })).then(() =>
  console.log(`${CASE_COUNT} cases of seed ${SEED} passed`),
);
