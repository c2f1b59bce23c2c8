import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';

import { createDatabase } from '@/services/database/database';
import { createPhotoStorage } from '@/services/photos/photoStorage';
import type { Services } from '@/services/services';
import { createSettingsStore } from '@/services/settings/settingsStore';
import { createSyncEngine } from '@/services/sync/createSyncEngine';

import { archiveService } from './archive/archiveService';
import { createDeviceStatus } from './createDeviceStatus';
import { assetReader } from './editor/assetReader';
import { openSqliteConnection } from './openSqliteConnection';
import { createPhotoDirectory } from './photos/createPhotoDirectory';
import { imageEncoder } from './photos/imageEncoder';
import { photoPicker } from './photos/photoPicker';
import { createPurchaseService } from './purchases/createPurchaseService';
import { createSummaryService } from './summaries/createSummaryService';
import { createSyncStore } from './sync/createSyncStore';
import { createWidgetService } from './widgets/createWidgetService';

export function createPlatformServices(): Services {
  const purchaseService = createPurchaseService();
  const database = createDatabase(() => openSqliteConnection('benchlight.db'));
  const deviceStatus = createDeviceStatus();
  const photoStorage = createPhotoStorage(createPhotoDirectory('photos'), imageEncoder);
  return {
    database,
    settingsStore: createSettingsStore(AsyncStorage, 'settings'),
    deviceStatus,
    photoStorage,
    nativeAppearance: Appearance,
    photoPicker,
    assetReader,
    widgetService: createWidgetService(),
    archiveService,
    purchaseService,
    syncEngine: createSyncEngine({
      database,
      deviceStatus,
      photoStorage,
      syncStore: createSyncStore(),
    }),
    summaryService: createSummaryService(purchaseService),
  };
}
