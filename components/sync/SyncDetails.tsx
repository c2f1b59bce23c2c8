import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowGroup } from '@/components/ui/RowGroup';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { createEntryTime } from '@/models/localDate';
import type { SyncStatus } from '@/models/sync';

function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible aria-label={`${label}, ${value}`} style={[styles.row, styles.detail]}>
      <AppText variant="bodySmall" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="bodySmallMedium">{value}</AppText>
    </View>
  );
}

interface SyncDetailsProps {
  status: SyncStatus;
  progressLabel: string;
}

export function SyncDetails({ status, progressLabel }: SyncDetailsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatRelativeDate, formatTime } = useFormatter();
  const { progress, lastSyncedAt, queuedCount, awaitedPhotoCount } = status;

  function formatTimestamp(timestamp: number): string {
    const time = createEntryTime(new Date(timestamp));
    const date = formatRelativeDate(time.localDate, 'short');
    return t('sync.details.dateAndTime', { date, time: formatTime(time) });
  }

  return (
    <RowGroup>
      {progress?.totalCount ? (
        <View style={styles.row}>
          <AppText aria-hidden variant="bodySmallMedium">
            {progressLabel}
          </AppText>
          <ProgressBar
            label={progressLabel}
            progress={progress.completedCount / progress.totalCount}
          />
        </View>
      ) : null}
      <DetailRow
        label={t('sync.details.lastSynced')}
        value={lastSyncedAt === null ? t('sync.details.never') : formatTimestamp(lastSyncedAt)}
      />
      <DetailRow
        label={t('sync.details.queuedChanges')}
        value={queuedCount === 0 ? t('sync.details.noChanges') : formatNumber(queuedCount)}
      />
      {awaitedPhotoCount > 0 && (
        <DetailRow
          label={t('sync.details.awaitedPhotos')}
          value={formatNumber(awaitedPhotoCount)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  detail: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
