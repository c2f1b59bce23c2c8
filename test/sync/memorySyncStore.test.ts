import { describeSyncStoreContract } from './support/describeSyncStoreContract';
import { createMemoryCloud } from './support/testCloud';

describeSyncStoreContract('in memory', () => createMemoryCloud({ pageSize: 100 }));
