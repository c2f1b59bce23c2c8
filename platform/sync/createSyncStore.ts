import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createCloudKitSyncStore } from '@/services/sync/cloudKit/createCloudKitSyncStore';
import { createDriveSyncStore } from '@/services/sync/drive/createDriveSyncStore';
import type { SyncStore } from '@/services/sync/syncStore';

import { createDriveAuthorization } from './createDriveAuthorization';
import { transferFiles } from './transferFiles';

const DRIVE_BASE_URL = 'https://www.googleapis.com';

export function createSyncStore(): SyncStore {
  if (Platform.OS === 'ios') {
    return createCloudKitSyncStore(requireNativeModule('JournalCloudKit'), transferFiles);
  }
  return createDriveSyncStore({
    baseUrl: DRIVE_BASE_URL,
    authorization: createDriveAuthorization(requireNativeModule('DriveAuthorization')),
    files: transferFiles,
  });
}
