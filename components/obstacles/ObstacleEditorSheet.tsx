import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/sheet/ConfirmSheet';
import { DiscardChangesSheet } from '@/components/ui/sheet/DiscardChangesSheet';
import { Sheet } from '@/components/ui/sheet/Sheet';
import { SheetBody } from '@/components/ui/sheet/SheetBody';
import { SheetFooter } from '@/components/ui/sheet/SheetFooter';
import { SheetHeader } from '@/components/ui/sheet/SheetHeader';
import { useObstacleForm } from '@/hooks/obstacles/useObstacleForm';
import { useDeleteObstacle } from '@/hooks/obstacles/useObstacleMutations';
import type { ObstacleOverview } from '@/models/obstacle';

import { EntryPickerSheet } from './EntryPickerSheet';
import { LinkedEntriesField } from './LinkedEntriesField';
import { ObstacleTextFields } from './ObstacleTextFields';

interface ObstacleEditorSheetProps {
  projectId: string;
  /** The obstacle as it was when the edit began. Omit it to create one. */
  baseObstacle?: ObstacleOverview;
  canLinkEntries?: boolean;
  onSaved?: (obstacleId: string) => void;
  onClose: () => void;
}

export function ObstacleEditorSheet({
  projectId,
  baseObstacle,
  canLinkEntries = true,
  onSaved,
  onClose,
}: ObstacleEditorSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useObstacleForm(projectId, baseObstacle, (obstacleId) => {
    onSaved?.(obstacleId);
    onClose();
  });
  const deletion = useDeleteObstacle(onClose);
  const [childSheetName, setChildSheetName] = useState<'entries' | 'discard' | 'delete' | null>(
    null,
  );
  const closeChildSheet = (): void => setChildSheetName(null);

  return (
    <>
      <Sheet
        isOpen
        canSwipeToClose={!form.isDirty}
        onClose={form.isDirty ? () => setChildSheetName('discard') : onClose}
      >
        <SheetHeader
          title={baseObstacle ? t('obstacles.editor.editTitle') : t('obstacles.editor.newTitle')}
        />
        <SheetBody>
          <ObstacleTextFields control={form.control} autoFocus={!baseObstacle} />
          {canLinkEntries && (
            <LinkedEntriesField
              projectId={projectId}
              control={form.control}
              onShowAllEntries={() => setChildSheetName('entries')}
            />
          )}
          {baseObstacle && (
            <Button
              variant="dangerText"
              icon="trash-outline"
              label={t('obstacles.delete.action')}
              onPress={() => setChildSheetName('delete')}
            />
          )}
        </SheetBody>
        <SheetFooter>
          <Button
            label={baseObstacle ? t('common.save') : t('obstacles.add')}
            isLoading={form.isSaving}
            onPress={form.submitForm}
          />
        </SheetFooter>
      </Sheet>
      {childSheetName === 'entries' && (
        <EntryPickerSheet projectId={projectId} control={form.control} onClose={closeChildSheet} />
      )}
      <DiscardChangesSheet
        isOpen={childSheetName === 'discard'}
        onDiscard={onClose}
        onClose={closeChildSheet}
      />
      {baseObstacle && (
        <ConfirmSheet
          isOpen={childSheetName === 'delete'}
          title={t('obstacles.delete.title')}
          message={t('obstacles.delete.message', { title: baseObstacle.title })}
          confirmLabel={t('obstacles.delete.confirm')}
          confirmIcon="trash-outline"
          cancelLabel={t('obstacles.delete.cancel')}
          isPending={deletion.isPending}
          onConfirm={() => deletion.mutate(baseObstacle)}
          onClose={closeChildSheet}
        />
      )}
    </>
  );
}
