import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import { useProjects } from '@/hooks/journalQueries';
import { useFormatter } from '@/hooks/useFormatter';
import { useProGate } from '@/hooks/useProGate';
import type { DeletedItem } from '@/models/recentlyDeleted';

import { DeletedItemThumbnail } from './DeletedItemThumbnail';

const WARNING_DAYS_LEFT = 3;

interface DeletedItemCardProps {
  item: DeletedItem;
  onRestore: () => void;
  onDelete: () => void;
}

function useItemText(item: DeletedItem): { name: string; facts: string[] } {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const photoCount = t('common.photoCount', { count: item.photoCount });
  if (item.type === 'project') {
    const entryCount = t('common.entryCount', { count: item.entryCount });
    return { name: item.name, facts: [t('recentlyDeleted.project'), entryCount, photoCount] };
  }
  return {
    name: item.title || item.preview || photoCount,
    facts: [item.projectName, formatRelativeDate(item.localDate, 'short')],
  };
}

export function DeletedItemCard({ item, onRestore, onDelete }: DeletedItemCardProps): ReactNode {
  const { t } = useTranslation();
  const { name, facts } = useItemText(item);
  const { data: projects = [] } = useProjects();
  const newerProjects = projects.filter(({ createdAt }) => createdAt > item.deletedAt);
  const { isLocked, runOrUpgrade } = useProGate({
    type: 'restoreProject',
    newerProjectCount: item.type === 'project' ? newerProjects.length : 0,
  });

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <DeletedItemThumbnail item={item} />
        <View style={styles.text}>
          <AppText variant="headingSmall" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textTertiary" numberOfLines={2}>
            {facts.join(' · ')}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <AppText
          variant="quote"
          color={item.daysLeft <= WARNING_DAYS_LEFT ? 'danger' : 'textSecondary'}
          style={styles.daysLeft}
        >
          {t('recentlyDeleted.daysLeft', { count: item.daysLeft })}
        </AppText>
        <View style={styles.buttons}>
          <Button
            variant="dangerText"
            label={t('recentlyDeleted.deleteNow')}
            aria-label={t('recentlyDeleted.deleteNowLabel', { name })}
            onPress={onDelete}
          />
          <Button
            variant="tonal"
            label={t('recentlyDeleted.restore')}
            aria-label={t('recentlyDeleted.restoreLabel', { name })}
            isLocked={isLocked}
            onPress={() => runOrUpgrade(onRestore)}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.sm, padding: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  daysLeft: { flexGrow: 1, paddingLeft: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.xs },
});
