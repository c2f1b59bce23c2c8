import { describeSyncSimulation } from '@/test/sync/simulation/describeSyncSimulation';
import { describeSyncStoreContract } from '@/test/sync/support/describeSyncStoreContract';

import { createDriveCloud } from './support/driveCloud';

describeSyncStoreContract('Google Drive', () => createDriveCloud({ maxPageSize: 2 }));

describeSyncSimulation('Google Drive', createDriveCloud);
