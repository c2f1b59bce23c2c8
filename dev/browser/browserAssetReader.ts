import type { AssetReader } from '@/services/assetReader';
import { Asset } from 'expo-asset';

import { encodeBase64 } from '@/dev/encodeBase64';

export const browserAssetReader: AssetReader = {
  readBase64: async (moduleId) => {
    const response = await fetch(Asset.fromModule(moduleId).uri);
    return encodeBase64(new Uint8Array(await response.arrayBuffer()));
  },
};
