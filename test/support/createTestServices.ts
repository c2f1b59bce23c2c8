import { createStore } from 'zustand/vanilla';

import { createSignedOutSyncStore } from '@/dev/sync/createSignedOutSyncStore';
import { DEFAULT_DEVICE_STATE } from '@/services/deviceStatus';
import { createSettingsStore } from '@/services/settings/settingsStore';
import { createSyncEngine } from '@/services/sync/createSyncEngine';

import { createTestDatabase } from './createTestDatabase';
import { createFakePhotoPicker } from './fakes/fakePhotoPicker';
import { createFakePurchaseService } from './fakes/fakePurchaseService';
import { createFakeSummaryService } from './fakes/fakeSummaryService';
import { createFakeWidgetService } from './fakes/fakeWidgetService';
import { createMemoryPhotoStorage } from './fakes/memoryPhotoStorage';
import { createMemoryStorage } from './fakes/memoryStorage';

/** One fresh device on the free tier. Change its state with `deviceStatus.setState`. */
export function createTestServices(overrides = {}) {
  const {
    database = createTestDatabase(),
    settingsStore = createSettingsStore(createMemoryStorage(), 'settings'),
    deviceStatus = createStore(() => DEFAULT_DEVICE_STATE),
    photoStorage = createMemoryPhotoStorage(),
    syncStore = createSignedOutSyncStore(),
  } = overrides;
  return {
    database,
    settingsStore,
    deviceStatus,
    photoStorage,
    nativeAppearance: { setColorScheme: () => undefined },
    photoPicker: createFakePhotoPicker(),
    assetReader: { readBase64: async () => '' },
    archiveService: { deleteStaleFiles: async () => undefined },
    purchaseService: createFakePurchaseService(settingsStore),
    summaryService: createFakeSummaryService(deviceStatus),
    syncEngine: createSyncEngine({ database, deviceStatus, photoStorage, syncStore }),
    widgetService: createFakeWidgetService(),
    ...overrides,
  };
}

export async function createProTestServices(overrides = {}) {
  const services = createTestServices(overrides);
  await services.settingsStore.updateSettings({ isPro: true });
  return services;
}
