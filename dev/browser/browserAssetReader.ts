import { Asset } from 'expo-asset';

import { encodeBase64 } from '@/dev/encodeBase64';
import type { AssetReader } from '@/services/assetReader';

export const browserAssetReader: AssetReader = {
  readBase64: async (moduleId) => {
    const response = await fetch(Asset.fromModule(moduleId).uri);
    return encodeBase64(new Uint8Array(await response.arrayBuffer()));
  },
};
