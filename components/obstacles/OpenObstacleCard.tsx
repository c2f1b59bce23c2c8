import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';

import { Thumbnail } from '@/components/photos/Thumbnail';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { UserText } from '@/components/ui/UserText';
import { spacing, sizes } from '@/constants/theme';
import { useDurationFormatter } from '@/hooks/obstacles/useDurationFormatter';
import { usePaneWidth } from '@/hooks/usePaneWidth';
import type { ObstacleOverview } from '@/models/obstacle';

import { ObstacleIcon } from './ObstacleIcon';
import { ResolutionButton } from './ResolutionButton';

const MIN_WIDTH_FOR_TWO_THUMBNAILS = 360;

interface OpenObstacleCardProps {
  obstacle: ObstacleOverview;
  onPress: () => void;
}

/** Its buttons are siblings, because a screen reader cannot reach a button inside another. */
export function OpenObstacleCard({ obstacle, onPress }: OpenObstacleCardProps): ReactNode {
  const { title, detail, linkedEntries } = obstacle;
  const { t } = useTranslation();
  const formatDuration = useDurationFormatter();
  const thumbnailCount = usePaneWidth() >= MIN_WIDTH_FOR_TWO_THUMBNAILS ? 2 : 1;

  return (
    <Card style={styles.card}>
      <AppPressable onPress={onPress} style={styles.summary}>
        <View style={styles.titleRow}>
          <View style={styles.icon}>
            <ObstacleIcon state="open" size={16} />
          </View>
          <UserText variant="heading" style={styles.title}>
            {title}
          </UserText>
        </View>
        {detail ? (
          <UserText variant="bodySmall" color="textSecondary" numberOfLines={3}>
            {detail}
          </UserText>
        ) : null}
      </AppPressable>
      <View style={styles.footer}>
        <AppPressable onPress={onPress} style={styles.links}>
          {linkedEntries.slice(0, thumbnailCount).map(({ id, firstPhotoId }) => (
            <Thumbnail key={id} photoId={firstPhotoId} size={36} />
          ))}
          <View style={[styles.captions, linkedEntries.length > 0 && styles.besideThumbnails]}>
            <AppText variant="caption" color="textSecondary">
              {linkedEntries.length > 0
                ? t('obstacles.linkedEntryCount', { count: linkedEntries.length })
                : t('obstacles.noLinkedEntries')}
            </AppText>
            <AppText variant="caption" color="textTertiary">
              {formatDuration(obstacle)}
            </AppText>
          </View>
        </AppPressable>
        <ResolutionButton obstacle={obstacle} variant="tonal" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  summary: {
    minHeight: sizes.touchTarget,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: spacing.xs },
  title: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingBottom: spacing.md,
  },
  links: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  captions: { flexShrink: 1 },
  besideThumbnails: { paddingLeft: 6 },
});
