import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { spacing } from '@/constants/theme';
import { useProjects } from '@/hooks/journalQueries';
import { useDeletedItemText } from '@/hooks/recentlyDeleted';
import { useProGate } from '@/hooks/useProGate';
import type { DeletedItem } from '@/models/recentlyDeleted';

import { DeletedItemThumbnail } from './DeletedItemThumbnail';

const WARNING_DAYS_LEFT = 3;

interface DeletedItemCardProps {
  item: DeletedItem;
  onRestore: () => void;
  onDelete: () => void;
}

export function DeletedItemCard({ item, onRestore, onDelete }: DeletedItemCardProps): ReactNode {
  const { t } = useTranslation();
  const { name, facts } = useDeletedItemText(item);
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
          <AppText
            variant="quote"
            color={item.daysLeft <= WARNING_DAYS_LEFT ? 'danger' : 'textSecondary'}
          >
            {t('recentlyDeleted.daysLeft', { count: item.daysLeft })}
          </AppText>
        </View>
      </View>
      <Divider />
      <View style={styles.actions}>
        <Button
          variant="dangerText"
          icon="trash-outline"
          label={t('recentlyDeleted.deleteNow')}
          aria-label={t('recentlyDeleted.deleteNowLabel', { name })}
          onPress={onDelete}
          style={styles.button}
        />
        <Button
          variant="text"
          icon="arrow-undo-outline"
          label={t('recentlyDeleted.restore')}
          aria-label={t('recentlyDeleted.restoreLabel', { name })}
          isLocked={isLocked}
          onPress={() => runOrUpgrade(onRestore)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: '45%' },
});
