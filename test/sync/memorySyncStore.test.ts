import { describeSyncSimulation } from './simulation/describeSyncSimulation';
import { describeSyncStoreContract } from './support/describeSyncStoreContract';
import { createMemoryCloud } from './support/testCloud';

describeSyncStoreContract('in memory', () => createMemoryCloud({ pageSize: 100 }));

// Small pages separate children from their parents.
describeSyncSimulation('in memory', () => createMemoryCloud({ pageSize: 8 }));
