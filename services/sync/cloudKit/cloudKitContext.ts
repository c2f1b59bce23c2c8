import type { TransferFiles } from '@/services/sync/transferFiles';

import type { CloudKitModule } from './cloudKitModule';

export interface CloudKitContext {
  cloudKit: CloudKitModule;
  files: TransferFiles;
  assertSameAccount: () => void;
  /** The photo assets that pulls have delivered since the last resync, which any deletion causes. */
  pulledAssetNames: Set<string>;
}
