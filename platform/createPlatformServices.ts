import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';

import { createDatabase } from '@/services/database/database';
import { createPhotoStorage } from '@/services/photos/photoStorage';
import type { Services } from '@/services/services';
import { createSettingsStore } from '@/services/settings/settingsStore';

import { createDeviceStatus } from './createDeviceStatus';
import { assetReader } from './editor/assetReader';
import { openSqliteConnection } from './openSqliteConnection';
import { createPhotoDirectory } from './photos/createPhotoDirectory';
import { imageEncoder } from './photos/imageEncoder';
import { photoPicker } from './photos/photoPicker';
import { createPurchaseService } from './purchases/createPurchaseService';
import { createSummaryService } from './summaries/createSummaryService';

export function createPlatformServices(): Services {
  const purchaseService = createPurchaseService();
  return {
    database: createDatabase(() => openSqliteConnection('benchlight.db')),
    settingsStore: createSettingsStore(AsyncStorage, 'settings'),
    deviceStatus: createDeviceStatus(),
    photoStorage: createPhotoStorage(createPhotoDirectory('photos'), imageEncoder),
    nativeAppearance: Appearance,
    photoPicker,
    assetReader,
    purchaseService,
    summaryService: createSummaryService(purchaseService),
  };
}
