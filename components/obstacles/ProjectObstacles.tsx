import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { useObstacles } from '@/hooks/obstacles/useObstacles';
import { useProGate } from '@/hooks/useProGate';

import { ObstacleEditorSheet } from './ObstacleEditorSheet';
import { ObstacleList } from './ObstacleList';
import { ObstacleSheets } from './ObstacleSheets';
import { ReadOnlyBar } from './ReadOnlyBar';

interface ProjectObstaclesProps {
  projectId: string;
  onPressEntry: (entryId: string) => void;
}

/** The Obstacles tab of Project Detail. It fills the space below the tab bar. */
export function ProjectObstacles({ projectId, onPressEntry }: ProjectObstaclesProps): ReactNode {
  const { t } = useTranslation();
  const query = useObstacles({ projectId });
  const { isLocked, runOrUpgrade } = useProGate({ type: 'editObstacles' });
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const addButtonProps: ButtonProps = {
    icon: 'add',
    label: t('obstacles.add'),
    onPress: () => runOrUpgrade(() => setIsEditorOpen(true)),
  };

  return (
    <>
      <QueryContent query={query}>
        {(obstacles) =>
          obstacles.length === 0 ? (
            <EmptyState
              icon="flag-outline"
              title={t('obstacles.empty.title')}
              message={t('obstacles.empty.message')}
            >
              <Button
                {...addButtonProps}
                variant={isLocked ? 'secondary' : 'primary'}
                isLocked={isLocked}
              />
            </EmptyState>
          ) : (
            <>
              <ObstacleList obstacles={obstacles} onPressObstacle={setSelectedId} />
              {isLocked ? (
                <ReadOnlyBar />
              ) : (
                <ActionBar layout="end">
                  <Button {...addButtonProps} isFloating />
                </ActionBar>
              )}
            </>
          )
        }
      </QueryContent>
      <ObstacleSheets
        obstacle={query.data?.find(({ id }) => id === selectedId)}
        onPressEntry={onPressEntry}
        onClose={() => setSelectedId(null)}
      />
      {isEditorOpen && (
        <ObstacleEditorSheet projectId={projectId} onClose={() => setIsEditorOpen(false)} />
      )}
    </>
  );
}
