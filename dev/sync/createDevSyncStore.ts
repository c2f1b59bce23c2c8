import { Platform } from 'react-native';

import type { ScenarioName } from '@/dev/scenarios';
import { createSyncStore } from '@/platform/sync/createSyncStore';
import type { SyncStore } from '@/services/sync/syncStore';

import { createBrowserSyncStore } from './createBrowserSyncStore';
import { createSignedOutSyncStore } from './createSignedOutSyncStore';

export function createDevSyncStore(scenarioName: ScenarioName): SyncStore {
  if (Platform.OS === 'web') return createBrowserSyncStore(scenarioName);
  // A phone has one real account, where the sample journals would merge with each other.
  return scenarioName === 'empty' ? createSyncStore() : createSignedOutSyncStore();
}
