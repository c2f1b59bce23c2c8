import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSheetControls } from '@/components/ui/sheet/SheetContext';
import type { RestoreResult } from '@/services/archive/restoreArchive';
import { paths } from '@/utils/routes';

import { ArchiveStep } from './ArchiveStep';

export function RestoreResultStep({ result }: { result: RestoreResult }): ReactNode {
  const { t } = useTranslation();
  const { requestClose } = useSheetControls();
  const { hasChanges, conflictCount, missingPhotoCount } = result;
  const outcome = hasChanges ? 'restored' : 'upToDate';

  function openProjects(): void {
    requestClose();
    router.dismissTo(paths.projects);
  }

  return (
    <ArchiveStep
      icon="checkmark"
      title={t(`archive.restore.${outcome}`)}
      message={t(`archive.restore.${outcome}Message`)}
      buttons={
        <>
          <Button label={t('archive.restore.viewProjects')} onPress={openProjects} />
          <Button variant="secondary" label={t('common.done')} onPress={requestClose} />
        </>
      }
    >
      {missingPhotoCount > 0 && (
        <Banner
          icon="images-outline"
          title={t('archive.restore.missingPhotos', { count: missingPhotoCount })}
          message={t('archive.restore.missingPhotosHint', { count: missingPhotoCount })}
        />
      )}
      {conflictCount > 0 && (
        <Banner
          icon="git-compare-outline"
          title={t('archive.restore.conflicts', { count: conflictCount })}
          message={t('archive.restore.conflictsHint')}
        />
      )}
    </ArchiveStep>
  );
}
