import { differenceInDays, differenceInHours, differenceInMinutes } from 'date-fns';

import { i18n } from '@/locales/i18n';
import { getErrorCode } from '@/models/errors';
import type { SyncProgress, SyncStatus } from '@/models/sync';

import type { CloudTerms } from './getCloudTerms';

/** The Settings row shows `title` and `summary`, and the sheet `headline` and `message`. */
export interface SyncDescription {
  title: string;
  summary: string;
  headline: string;
  message: string;
}

type Overrides = Partial<SyncDescription>;

function formatLastSynced(lastSyncedAt: number, now: number): string {
  const dayCount = differenceInDays(now, lastSyncedAt);
  if (dayCount > 0) return i18n.t('sync.lastSynced.days', { count: dayCount });
  const hourCount = differenceInHours(now, lastSyncedAt);
  if (hourCount > 0) return i18n.t('sync.lastSynced.hours', { count: hourCount });
  const minuteCount = differenceInMinutes(now, lastSyncedAt);
  if (minuteCount > 0) return i18n.t('sync.lastSynced.minutes', { count: minuteCount });
  return i18n.t('sync.lastSynced.now');
}

function describeProgress({ step, completedCount, totalCount }: SyncProgress): Overrides {
  if (step !== 'pull') {
    return { summary: i18n.t(`sync.progress.${step}`, { completedCount, totalCount }) };
  }
  if (completedCount === 0) return {};
  return { summary: i18n.t('sync.progress.pull', { count: completedCount }) };
}

function describeSynced({ awaitedPhotoCount, lastSyncedAt }: SyncStatus, now: number): Overrides {
  if (awaitedPhotoCount > 0) {
    return {
      summary: i18n.t('sync.awaitedPhotos.summary', { count: awaitedPhotoCount }),
      headline: i18n.t('sync.awaitedPhotos.headline'),
      message: i18n.t('sync.awaitedPhotos.message', { count: awaitedPhotoCount }),
    };
  }
  return lastSyncedAt === null ? {} : { summary: formatLastSynced(lastSyncedAt, now) };
}

function describeOffline({ queuedCount, lastSyncedAt }: SyncStatus): Overrides {
  if (queuedCount === 0) return {};
  // A device that has never synced may lack an account or consent, so no sync is promised.
  const key = lastSyncedAt === null ? 'sync.localChanges' : 'sync.queuedChanges';
  return { summary: i18n.t(key, { count: queuedCount }) };
}

function getOverrides(status: SyncStatus, now: number): Overrides {
  if (status.progress) return describeProgress(status.progress);
  if (status.state === 'synced') return describeSynced(status, now);
  if (status.state === 'offline') return describeOffline(status);
  if (status.state === 'failed' && getErrorCode(status.error) === 'storageFull') {
    return { summary: i18n.t('errors.storageFull'), message: i18n.t('errors.storageFull') };
  }
  return {};
}

export function describeSyncStatus(
  status: SyncStatus,
  cloudTerms: CloudTerms,
  now: number,
): SyncDescription {
  const key = `sync.states.${status.state}` as const;
  return {
    title: i18n.t(`${key}.title`, cloudTerms),
    summary: i18n.t(`${key}.summary`, cloudTerms),
    headline: i18n.t(`${key}.headline`, cloudTerms),
    message: i18n.t(`${key}.message`, cloudTerms),
    ...getOverrides(status, now),
  };
}
