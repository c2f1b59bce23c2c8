import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { AssetReader } from '@/services/assetReader';

export const assetReader: AssetReader = {
  readBase64: async (moduleId) => {
    const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
    if (!localUri) throw new Error(`The asset with moduleId ${moduleId} has no localUri`);
    return new File(localUri).base64();
  },
};
