import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { SheetFooter } from '@/components/ui/sheet/SheetFooter';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import { SheetRowGroup } from '@/components/ui/sheet/SheetRowGroup';
import { useDurationFormatter } from '@/hooks/obstacles/useDurationFormatter';
import { useObstacles } from '@/hooks/obstacles/useObstacles';

import { ObstacleEditorSheet } from './ObstacleEditorSheet';
import { ObstacleIcon } from './ObstacleIcon';

interface ObstaclePickerSheetProps {
  projectId: string;
  selectedIds: string[];
  onChange: (obstacleIds: string[]) => void;
  onClose: () => void;
}

/** Selects any number of a project's obstacles. An obstacle created here is selected. */
export function ObstaclePickerSheet({
  projectId,
  selectedIds,
  onChange,
  onClose,
}: ObstaclePickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const query = useObstacles({ projectId });
  const formatDuration = useDurationFormatter();
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const isEmpty = query.data?.length === 0;

  return (
    <>
      <Sheet isOpen onClose={onClose}>
        <SheetHeader
          title={t('obstacles.picker.title')}
          subtitle={isEmpty ? t('obstacles.picker.emptySubtitle') : t('obstacles.picker.subtitle')}
        />
        {!isEmpty && (
          <QueryContent query={query}>
            {(obstacles) => (
              <SheetRowGroup>
                {obstacles.map((obstacle) => (
                  <ChoiceRow
                    key={obstacle.id}
                    role="checkbox"
                    title={obstacle.title}
                    subtitle={formatDuration(obstacle)}
                    leading={<ObstacleIcon state={obstacle.state} />}
                    isChecked={selectedIds.includes(obstacle.id)}
                    onPress={() => onChange(xor(selectedIds, [obstacle.id]))}
                  />
                ))}
              </SheetRowGroup>
            )}
          </QueryContent>
        )}
        <SheetFooter>
          <Button
            variant="secondary"
            icon="add"
            label={t('obstacles.editor.newTitle')}
            onPress={() => setIsEditorOpen(true)}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </SheetFooter>
      </Sheet>
      {isEditorOpen && (
        <ObstacleEditorSheet
          projectId={projectId}
          canLinkEntries={false}
          onSaved={(obstacleId) => onChange([...selectedIds, obstacleId])}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
    </>
  );
}
