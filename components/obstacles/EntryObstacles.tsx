import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { spacing, radii, sizes } from '@/constants/theme';
import { useDurationFormatter } from '@/hooks/obstacles/useDurationFormatter';
import { useObstacles } from '@/hooks/obstacles/useObstacles';
import { openEntry } from '@/hooks/openEntry';
import { createStyleHook } from '@/hooks/theme/createStyleHook';
import type { EntryDetail } from '@/models/entry';
import type { Obstacle } from '@/models/records';
import { applyAlpha } from '@/utils/color';
import { getProjectPath } from '@/utils/routes';

import { ObstacleDetailSheet } from './ObstacleDetailSheet';
import { ObstacleIcon } from './ObstacleIcon';

interface EntryObstaclesProps {
  entry: EntryDetail;
  variant: 'chip' | 'row';
}

interface ObstacleButtonProps {
  obstacle: Obstacle;
  onPress: () => void;
}

function ObstacleChip({ obstacle: { title, state }, onPress }: ObstacleButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stateLabel = t(`obstacles.states.${state}`);
  return (
    <AppPressable aria-label={`${title}, ${stateLabel}`} onPress={onPress} style={styles.target}>
      <View style={styles.chip}>
        <ObstacleIcon state={state} size={13} />
        <AppText variant="captionMedium" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      </View>
    </AppPressable>
  );
}

function ObstacleRow({ obstacle, onPress }: ObstacleButtonProps): ReactNode {
  const styles = useStyles();
  const formatDuration = useDurationFormatter();
  return (
    <Card style={styles.card}>
      <ListRow
        icon="flag-outline"
        title={obstacle.title}
        subtitle={formatDuration(obstacle)}
        trailing={null}
        onPress={onPress}
      />
    </Card>
  );
}

/**
 * The obstacles that are linked to an entry. Each opens its detail sheet but no editor: rotating a
 * tablet unmounts this component, which would discard the editor's input.
 */
export function EntryObstacles({ entry, variant }: EntryObstaclesProps): ReactNode {
  const { t } = useTranslation();
  const query = useObstacles({ projectId: entry.projectId, entryId: entry.id });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const ObstacleButton = variant === 'chip' ? ObstacleChip : ObstacleRow;
  const selectedObstacle = query.data?.find(({ id }) => id === selectedId);

  function openObstaclesTab(): void {
    setSelectedId(null);
    router.navigate(getProjectPath(entry.projectId, 'obstacles'));
  }

  function openLinkedEntry(entryId: string): void {
    setSelectedId(null);
    if (entryId !== entry.id) openEntry(entryId);
  }

  return (
    <>
      {query.data?.map((obstacle) => (
        <ObstacleButton
          key={obstacle.id}
          obstacle={obstacle}
          onPress={() => setSelectedId(obstacle.id)}
        />
      ))}
      {query.isError && (
        <Button
          variant="dangerText"
          label={t('obstacles.loadError')}
          onPress={() => void query.refetch()}
        />
      )}
      {selectedObstacle && (
        <ObstacleDetailSheet
          obstacle={selectedObstacle}
          secondaryAction={{ label: t('obstacles.showAll'), onPress: openObstaclesTab }}
          onPressEntry={openLinkedEntry}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  target: { maxWidth: '100%', minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.sm,
    paddingRight: 10,
    borderRadius: radii.round,
    backgroundColor: applyAlpha(palette.textPrimary, 0.1),
  },
  title: { flexShrink: 1 },
  card: { marginTop: spacing.sm },
}));
