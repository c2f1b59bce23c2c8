import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ObstacleOverview } from '@/models/obstacle';

import { ObstacleDetailSheet } from './ObstacleDetailSheet';
import { ObstacleEditorSheet } from './ObstacleEditorSheet';

interface ObstacleSheetsProps {
  /** The detail sheet is open while it is defined. */
  obstacle: ObstacleOverview | undefined;
  onPressEntry: (entryId: string) => void;
  onClose: () => void;
}

/** The detail sheet of an obstacle, and the editor that replaces it. */
export function ObstacleSheets({
  obstacle,
  onPressEntry,
  onClose,
}: ObstacleSheetsProps): ReactNode {
  const { t } = useTranslation();
  // A snapshot, so that the editor keeps its input when a sync changes or deletes the obstacle.
  const [editedObstacle, setEditedObstacle] = useState<ObstacleOverview | null>(null);

  if (editedObstacle) {
    return (
      <ObstacleEditorSheet
        projectId={editedObstacle.projectId}
        baseObstacle={editedObstacle}
        onClose={() => setEditedObstacle(null)}
      />
    );
  }
  if (!obstacle) return null;
  return (
    <ObstacleDetailSheet
      obstacle={obstacle}
      secondaryAction={{
        icon: 'create-outline',
        label: t('common.edit'),
        'aria-label': t('obstacles.editor.editTitle'),
        onPress: () => {
          onClose();
          setEditedObstacle(obstacle);
        },
      }}
      onPressEntry={(entryId) => {
        onClose();
        onPressEntry(entryId);
      }}
      onClose={onClose}
    />
  );
}
