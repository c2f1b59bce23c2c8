import { uniq } from 'es-toolkit';

import { hasContent } from '@/models/recordVersion';

import type { JournalSnapshot } from './journalFile';

/** Projects, entries and photos are counted as the app shows them: without drafts and deletions. */
export interface ArchiveContents {
  exportedAt: number;
  projectNames: string[];
  entryCount: number;
  photoCount: number;
  draftCount: number;
  /** Deleted projects, and the deleted entries of live projects. */
  deletedItemCount: number;
  /** Photos that the journal references and the archive has no file for. */
  missingPhotoCount: number;
}

/** Returns the photos whose files belong in an archive, including those of deleted entries. */
export function listReferencedPhotoIds({ versions, drafts }: JournalSnapshot): string[] {
  const savedPhotos = versions
    .filter(hasContent)
    .filter(({ type, deleted }) => type === 'photo' && !deleted);
  const draftPhotos = drafts.flatMap(({ content }) => content.photos);
  return uniq([...savedPhotos, ...draftPhotos].map(({ id }) => id));
}

export function describeContents(
  snapshot: JournalSnapshot,
  photoFiles: readonly { photoId: string }[],
): ArchiveContents {
  const records = snapshot.versions.filter(hasContent);
  const projects = records.filter((record) => record.type === 'project');
  const liveProjects = projects.filter(({ deleted }) => !deleted);
  const liveProjectIds = new Set(liveProjects.map(({ id }) => id));
  const entries = records.filter(
    (record) => record.type === 'entry' && liveProjectIds.has(record.projectId),
  );
  const liveEntryIds = new Set(entries.filter(({ deleted }) => !deleted).map(({ id }) => id));
  const livePhotos = records.filter(
    (record) => record.type === 'photo' && !record.deleted && liveEntryIds.has(record.entryId),
  );
  const archivedIds = new Set(photoFiles.map(({ photoId }) => photoId));

  return {
    exportedAt: snapshot.exportedAt,
    projectNames: liveProjects.map(({ name }) => name),
    entryCount: liveEntryIds.size,
    photoCount: livePhotos.length,
    draftCount: snapshot.drafts.length,
    deletedItemCount: [...projects, ...entries].filter(({ deleted }) => deleted).length,
    missingPhotoCount: listReferencedPhotoIds(snapshot).filter((id) => !archivedIds.has(id)).length,
  };
}
