import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSheetControls } from '@/components/ui/sheet/SheetContext';
import type { OpenedArchive } from '@/services/archive/openArchive';

import { ArchiveCard } from './ArchiveCard';
import { ArchiveStep } from './ArchiveStep';

interface RestorePreviewStepProps {
  archive: OpenedArchive;
  onConfirm: (archive: OpenedArchive) => void;
}

export function RestorePreviewStep({ archive, onConfirm }: RestorePreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { requestClose } = useSheetControls();
  const { file, contents } = archive;
  return (
    <ArchiveStep
      title={t('archive.restore.preview')}
      message={t('archive.restore.previewMessage')}
      buttons={
        <>
          <Button label={t('archive.restore.confirm')} onPress={() => onConfirm(archive)} />
          <Button variant="secondary" label={t('common.cancel')} onPress={requestClose} />
        </>
      }
    >
      {contents.missingPhotoCount > 0 && (
        <Banner
          icon="images-outline"
          title={t('archive.restore.absentPhotos', { count: contents.missingPhotoCount })}
          message={t('archive.restore.absentPhotosHint')}
        />
      )}
      <ArchiveCard file={file} contents={contents} />
    </ArchiveStep>
  );
}
