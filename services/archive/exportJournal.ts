import { chunk, delay, sumBy } from 'es-toolkit';

import {
  type ArchiveContents,
  describeContents,
  listReferencedPhotoIds,
} from '@/models/archive/archiveContents';
import { getPhotoPath, JOURNAL_FILE_NAME } from '@/models/archive/archiveLayout';
import { assertRestorable, type PlannedFile } from '@/models/archive/assertRestorable';
import { serializeJournal } from '@/models/archive/journalFile';
import type { Formatter } from '@/models/formatter';
import { countUtf8Bytes } from '@/utils/text';

import type { ArchiveDependencies } from './archiveDependencies';
import type { ArchiveFile, ArchiveWriter } from './archiveService';
import { assertFreeSpace } from './assertFreeSpace';
import { getBuildLogPath, INDEX_PATH, type PageContext, STYLESHEET_PATH } from './pages/pageParts';
import { renderBuildLog } from './pages/renderBuildLog';
import { renderIndex } from './pages/renderIndex';
import { PAGE_CSS } from './pages/stylesheet';
import { type BuildLog, readSnapshot } from './readSnapshot';
import {
  assertNotCancelled,
  createStepControl,
  processItems,
  type TaskControl,
} from './taskControl';

const LOOKUPS_PER_BATCH = 200;

interface PageStyle {
  formatter: Formatter;
  /** The `@font-face` rules of NoteSans, NoteSerif and NoteMono, with the fonts as data URLs. */
  fontCss: string;
}

export interface ExportedArchive {
  file: ArchiveFile;
  contents: ArchiveContents;
  deleteFiles: () => Promise<void>;
}

interface PhotoFile extends PlannedFile {
  photoId: string;
  uri: string;
}

async function listPhotoFiles(
  { photoStorage, archiveService }: ArchiveDependencies,
  photoIds: string[],
  control: TaskControl,
): Promise<PhotoFile[]> {
  const files: PhotoFile[] = [];
  await processItems(chunk(photoIds, LOOKUPS_PER_BATCH), control, async (batch) => {
    for (const photoId of batch) {
      const uri = photoStorage.findPhotoUri(photoId, 'full');
      if (!uri) continue;
      const byteCount = await archiveService.getFileByteCount(uri);
      files.push({ photoId, uri, path: getPhotoPath(photoId, files.length), byteCount });
    }
    // The lookups are synchronous on a phone. Yielding keeps Cancel responsive.
    await delay(0);
  });
  return files;
}

async function addPages(
  addText: ArchiveWriter['addText'],
  buildLogs: BuildLog[],
  context: PageContext,
  control: TaskControl,
): Promise<void> {
  const projects = buildLogs.map(({ project }) => project);
  await addText(INDEX_PATH, renderIndex(projects, context));
  await processItems(buildLogs, control, (buildLog) =>
    addText(getBuildLogPath(buildLog.project.id), renderBuildLog(buildLog, context)),
  );
}

/**
 * Writes the whole journal to a temporary ZIP file, which has passed the validation of a restore.
 * A failure or an abort leaves no file.
 */
export async function exportJournal(
  dependencies: ArchiveDependencies,
  { formatter, fontCss }: PageStyle,
  control: TaskControl,
): Promise<ExportedArchive> {
  const { database, archiveService } = dependencies;
  const { snapshot, buildLogs } = await readSnapshot(database);
  const photoIds = listReferencedPhotoIds(snapshot);
  const photos = await listPhotoFiles(dependencies, photoIds, createStepControl(control, 0, 0.05));
  const photoPaths = new Map(photos.map(({ photoId, path }) => [photoId, path]));
  const journalText = serializeJournal(snapshot);

  // The pages are about as large as the journal, and each file is staged before it is zipped.
  const textByteCount = 2 * countUtf8Bytes(journalText) + fontCss.length;
  const photoByteCount = sumBy(photos, ({ byteCount }) => byteCount);
  await assertFreeSpace(archiveService, 2 * (textByteCount + photoByteCount));

  const writer = await archiveService.createWriter();
  const files: PlannedFile[] = [...photos];
  function addText(path: string, text: string): Promise<void> {
    files.push({ path, byteCount: countUtf8Bytes(text) });
    return writer.addText(path, text);
  }

  try {
    await addText(JOURNAL_FILE_NAME, journalText);
    await addText(STYLESHEET_PATH, `${PAGE_CSS}\n${fontCss}`);
    const pageContext = { formatter, photoPaths };
    await addPages(addText, buildLogs, pageContext, createStepControl(control, 0.05, 0.1));
    assertRestorable(files, journalText);
    await processItems(photos, createStepControl(control, 0.1, 0.35), ({ path, uri }) =>
      writer.addFile(path, uri),
    );
    const fileName = `Benchlight-${formatter.today}.zip`;
    const file = await writer.writeArchive(fileName, createStepControl(control, 0.35, 1));
    assertNotCancelled(control);
    return {
      file,
      contents: describeContents(snapshot, photos),
      deleteFiles: writer.deleteFiles,
    };
  } catch (error) {
    await writer.deleteFiles();
    throw error;
  }
}
