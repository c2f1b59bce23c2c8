import { describeSyncSimulation } from '@/test/sync/simulation/describeSyncSimulation';
import { describeSyncStoreContract } from '@/test/sync/support/describeSyncStoreContract';

import { createCloudKitCloud } from './support/fakeCloudKit';

describeSyncStoreContract('CloudKit', createCloudKitCloud);

describeSyncSimulation('CloudKit', () => createCloudKitCloud({ pageSize: 8 }));
