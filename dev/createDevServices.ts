import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Platform } from 'react-native';

import { assetReader } from '@/platform/editor/assetReader';
import { imageEncoder } from '@/platform/photos/imageEncoder';
import { createDatabase } from '@/services/database/database';
import { createPhotoStorage, type PhotoDirectory } from '@/services/photos/photoStorage';
import type { Services } from '@/services/services';
import { createSettingsStore } from '@/services/settings/settingsStore';
import { createSyncEngine } from '@/services/sync/createSyncEngine';

import { createDevArchiveService } from './archive/createDevArchiveService';
import { browserAppearance } from './browser/browserAppearance';
import { browserAssetReader } from './browser/browserAssetReader';
import { createDevDeviceStatus } from './createDevDeviceStatus';
import { createDevPhotoPicker } from './createDevPhotoPicker';
import { createDevPurchaseService } from './createDevPurchaseService';
import { createDevSummaryService } from './createDevSummaryService';
import { createDevWidgetService } from './createDevWidgetService';
import { openDevConnection } from './openDevConnection';
import type { ScenarioName } from './scenarios';
import { createDevSyncStore } from './sync/createDevSyncStore';

const isBrowser = Platform.OS === 'web';

/** Each scenario has its own database, settings and photos. */
export async function createDevServices(
  scenarioName: ScenarioName,
  photoDirectory: PhotoDirectory,
): Promise<Services> {
  const database = createDatabase(() => openDevConnection(`${scenarioName}.db`));
  const settingsStore = createSettingsStore(AsyncStorage, `${scenarioName}.settings`);
  const deviceStatus = createDevDeviceStatus();
  const photoStorage = createPhotoStorage(
    photoDirectory,
    isBrowser ? { ...imageEncoder, deleteTemporaryFile: URL.revokeObjectURL } : imageEncoder,
  );
  const syncStore = createDevSyncStore(scenarioName);

  return {
    database,
    settingsStore,
    deviceStatus,
    photoStorage,
    nativeAppearance: isBrowser ? browserAppearance : Appearance,
    photoPicker: createDevPhotoPicker(),
    assetReader: isBrowser ? browserAssetReader : assetReader,
    widgetService: createDevWidgetService(),
    archiveService: await createDevArchiveService(),
    purchaseService: createDevPurchaseService(scenarioName, deviceStatus),
    syncEngine: createSyncEngine({ database, deviceStatus, photoStorage, syncStore }),
    summaryService: createDevSummaryService(deviceStatus),
  };
}
