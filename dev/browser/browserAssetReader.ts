import type { AssetReader } from '@/services/assetReader';
import { Asset } from 'expo-asset';

export const browserAssetReader: AssetReader = {
  readBase64: async (moduleId) => {
    const response = await fetch(Asset.fromModule(moduleId).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
};
