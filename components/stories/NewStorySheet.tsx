import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectPickerSheet } from '@/components/projects/ProjectPickerSheet';

import { StoryEditorSheet } from './StoryEditorSheet';

interface NewStorySheetProps {
  /** Without it, the sheet first asks for the project. */
  initialProjectId: string | undefined;
  onClose: () => void;
}

export function NewStorySheet({ initialProjectId, onClose }: NewStorySheetProps): ReactNode {
  const { t } = useTranslation();
  const [projectId, setProjectId] = useState(initialProjectId);
  if (projectId) return <StoryEditorSheet isOpen projectId={projectId} onClose={onClose} />;
  return (
    <ProjectPickerSheet
      isOpen
      title={t('stories.empty.chooseProject')}
      selectedProjectId={undefined}
      onSelectProject={setProjectId}
      onClose={onClose}
    />
  );
}
