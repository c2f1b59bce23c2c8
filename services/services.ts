import type { ArchiveService } from './archive/archiveService';
import type { AssetReader } from './assetReader';
import type { Database } from './database/database';
import type { DeviceStatus } from './deviceStatus';
import type { NativeAppearance } from './nativeAppearance';
import type { PhotoPicker } from './photos/photoPicker';
import type { PhotoStorage } from './photos/photoStorage';
import type { PurchaseService } from './purchases/purchaseService';
import type { SettingsStore } from './settings/settingsStore';
import type { SummaryService } from './summaries/summaryService';
import type { SyncEngine } from './sync/syncEngine';
import type { WidgetService } from './widgets/widgetService';

/** Everything that touches the device or the network. An entry point passes it to AppRoot. */
export interface Services {
  database: Database;
  settingsStore: SettingsStore;
  deviceStatus: DeviceStatus;
  photoStorage: PhotoStorage;
  nativeAppearance: NativeAppearance;
  photoPicker: PhotoPicker;
  assetReader: AssetReader;
  widgetService: WidgetService;
  archiveService: ArchiveService;
  purchaseService: PurchaseService;
  syncEngine: SyncEngine;
  /** Null in a build that names no summary server. */
  summaryService: SummaryService | null;
}
