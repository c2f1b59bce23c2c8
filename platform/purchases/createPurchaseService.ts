import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { PurchaseService } from '@/services/purchases/purchaseService';

import { createAppStoreService } from './createAppStoreService';
import { createPlayStoreService } from './createPlayStoreService';

export function createPurchaseService(): PurchaseService {
  return Platform.OS === 'ios'
    ? createAppStoreService(requireNativeModule('StoreBilling'))
    : createPlayStoreService(requireNativeModule('StoreBilling'));
}
