import type { IconName } from '@/components/ui/Icon';
import type { SyncState, SyncStatus } from '@/models/sync';

export type SyncBadgeKind = 'progress' | 'success' | 'alert';

interface SyncAppearance {
  icon: IconName;
  isConnected: boolean;
  badge: SyncBadgeKind | null;
}

const APPEARANCES: Record<SyncState, SyncAppearance> = {
  idle: { icon: 'cloud-outline', isConnected: false, badge: 'progress' },
  syncing: { icon: 'cloud-upload-outline', isConnected: true, badge: 'progress' },
  synced: { icon: 'cloud-done-outline', isConnected: true, badge: 'success' },
  offline: { icon: 'cloud-offline-outline', isConnected: false, badge: null },
  signedOut: { icon: 'cloud-offline-outline', isConnected: false, badge: null },
  consentRequired: { icon: 'cloud-outline', isConnected: false, badge: null },
  unreachable: { icon: 'cloud-offline-outline', isConnected: false, badge: null },
  storageFull: { icon: 'cloud', isConnected: false, badge: 'alert' },
  differentAccount: { icon: 'people-outline', isConnected: false, badge: 'alert' },
  accountDeclined: { icon: 'cloud-offline-outline', isConnected: false, badge: null },
  failed: { icon: 'cloud-outline', isConnected: false, badge: 'alert' },
};

export function getSyncAppearance({ state, awaitedPhotoCount }: SyncStatus): SyncAppearance {
  if (state === 'synced' && awaitedPhotoCount > 0) {
    return { icon: 'cloud-download-outline', isConnected: true, badge: null };
  }
  return APPEARANCES[state];
}
