import type { EditorBridge } from '@10play/tentap-editor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ObstaclePickerSheet } from '@/components/obstacles/ObstaclePickerSheet';
import { ProjectPickerSheet } from '@/components/projects/ProjectPickerSheet';
import { StoryPickerSheet } from '@/components/stories/StoryPickerSheet';
import { ConfirmSheet } from '@/components/ui/sheet/ConfirmSheet';
import type { EditorExit } from '@/hooks/editor/useEditorExit';
import { getErrorMessage } from '@/hooks/toastStore';
import { usePlatformComponents } from '@/hooks/usePlatformComponents';
import { changeWallClock, getWallClockDate } from '@/models/wallClock';
import type { DraftSession } from '@/services/editor/draftSession';

import { LinkSheet } from './LinkSheet';

export type EditorSheetName = 'date' | 'stories' | 'obstacles' | 'project' | 'link' | 'discard';

interface EditorSheetsProps {
  session: DraftSession;
  bridge: EditorBridge;
  exit: EditorExit;
  openSheetName: EditorSheetName | null;
  onClose: () => void;
}

export function EditorSheets({
  session,
  bridge,
  exit,
  openSheetName,
  onClose,
}: EditorSheetsProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = usePlatformComponents();
  const projectId = useStore(session.store, ({ draft }) => draft.projectId);
  const isNewEntry = useStore(session.store, ({ draft }) => draft.entryId === null);
  const time = useStore(session.store, ({ draft }) => draft.content.time);
  const selectedStoryIds = useStore(session.store, ({ draft }) => draft.content.storyIds);
  const selectedObstacleIds = useStore(session.store, ({ draft }) => draft.content.obstacleIds);

  return (
    <>
      {openSheetName === 'date' && (
        <DatePicker
          title={t('editor.date.title')}
          mode="datetime"
          value={getWallClockDate(time)}
          onConfirm={(date) => {
            session.updateContent({ time: changeWallClock(time, date) });
            onClose();
          }}
          onCancel={onClose}
        />
      )}
      <StoryPickerSheet
        isOpen={openSheetName === 'stories'}
        projectId={projectId}
        selectedStoryIds={selectedStoryIds}
        onChange={(storyIds) => session.updateContent({ storyIds })}
        onClose={onClose}
      />
      {openSheetName === 'obstacles' && (
        <ObstaclePickerSheet
          projectId={projectId}
          selectedIds={selectedObstacleIds}
          onChange={(obstacleIds) => session.updateContent({ obstacleIds })}
          onClose={onClose}
        />
      )}
      <ProjectPickerSheet
        isOpen={openSheetName === 'project'}
        title={t('editor.project.title')}
        selectedProjectId={projectId}
        onSelectProject={(selectedProjectId) => {
          session.changeProject(selectedProjectId);
          onClose();
        }}
        onClose={onClose}
      />
      <LinkSheet isOpen={openSheetName === 'link'} bridge={bridge} onClose={onClose} />
      <ConfirmSheet
        isOpen={openSheetName === 'discard'}
        title={t('editor.discard.title')}
        message={t(isNewEntry ? 'editor.discard.newMessage' : 'editor.discard.editMessage')}
        confirmLabel={t('editor.discard.confirm')}
        confirmIcon="trash-outline"
        cancelLabel={t('common.discard.cancel')}
        onConfirm={() => {
          onClose();
          exit.discardDraft();
        }}
        onClose={onClose}
      />
      {exit.blockedExit && (
        <ConfirmSheet
          isOpen
          title={t('editor.blockedExit.title')}
          message={getErrorMessage(exit.blockedExit.error)}
          confirmLabel={t('editor.blockedExit.confirm')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={exit.blockedExit.confirmExit}
          onClose={exit.blockedExit.cancelExit}
        />
      )}
    </>
  );
}
