import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSheetControls } from '@/components/ui/sheet/SheetContext';
import type { ArchiveFile } from '@/services/archive/archiveService';
import type { ExportedArchive } from '@/services/archive/exportJournal';

import { ArchiveCard } from './ArchiveCard';
import { ArchiveStep } from './ArchiveStep';

interface ExportReadyStepProps {
  archive: ExportedArchive;
  isSharing: boolean;
  onShare: (file: ArchiveFile) => void;
}

export function ExportReadyStep({ archive, isSharing, onShare }: ExportReadyStepProps): ReactNode {
  const { t } = useTranslation();
  const { requestClose } = useSheetControls();
  const { file, contents } = archive;
  return (
    <ArchiveStep
      title={t('archive.export.ready')}
      message={t('archive.export.readyMessage')}
      buttons={
        <>
          <Button
            icon="share-outline"
            label={t('archive.export.share')}
            isLoading={isSharing}
            onPress={() => onShare(file)}
          />
          <Button variant="secondary" label={t('common.close')} onPress={requestClose} />
        </>
      }
    >
      {contents.missingPhotoCount > 0 && (
        <Banner
          icon="images-outline"
          title={t('archive.export.missingPhotos', { count: contents.missingPhotoCount })}
          message={t('archive.export.missingPhotosHint')}
        />
      )}
      <ArchiveCard file={file} contents={contents} />
    </ArchiveStep>
  );
}
