import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatByteCount } from '@/hooks/archive/archiveMessages';
import { useFormatter } from '@/hooks/useFormatter';
import type { ArchiveContents } from '@/models/archive/archiveContents';
import { toLocalDate } from '@/models/localDate';
import type { ArchiveFile } from '@/services/archive/archiveService';

const MAX_NAME_COUNT = 3;

interface ArchiveCardProps {
  file: ArchiveFile;
  contents: ArchiveContents;
}

/** Shows what an archive holds. */
export function ArchiveCard({ file, contents }: ArchiveCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { projectNames, entryCount, photoCount, draftCount, deletedItemCount } = contents;

  const names = projectNames.slice(0, MAX_NAME_COUNT).join(', ');
  const unnamedCount = projectNames.length - MAX_NAME_COUNT;
  const totals = [
    t('common.entryCount', { count: entryCount }),
    t('common.photoCount', { count: photoCount }),
  ];
  const otherTotals = compact([
    draftCount > 0 && t('archive.contents.drafts', { count: draftCount }),
    deletedItemCount > 0 && t('archive.contents.deletedItems', { count: deletedItemCount }),
  ]);

  return (
    <RowGroup>
      <ListRow
        icon="archive-outline"
        title={file.name}
        titleLineCount={2}
        subtitle={t('archive.contents.file', {
          size: formatByteCount(file.byteCount),
          date: formatDate(toLocalDate(contents.exportedAt), 'shortWithYear'),
        })}
      />
      <ListRow
        icon="albums-outline"
        title={t('common.projectCount', { count: projectNames.length })}
        subtitle={
          unnamedCount > 0
            ? t('archive.contents.moreProjects', { names, count: unnamedCount })
            : names
        }
      />
      <ListRow
        icon="reader-outline"
        title={totals.join(' · ')}
        subtitle={otherTotals.join(' · ')}
      />
    </RowGroup>
  );
}
