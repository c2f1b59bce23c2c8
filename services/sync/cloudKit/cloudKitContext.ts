import type { TransferFiles } from '@/services/sync/transferFiles';

import type { CloudKitModule } from './cloudKitModule';

export interface CloudKitContext {
  cloudKit: CloudKitModule;
  files: TransferFiles;
  assertSameAccount: () => void;
}
