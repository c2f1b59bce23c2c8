import { Directory, File, Paths } from 'expo-file-system';

import { WIDGET_SNAPSHOT_VERSION, type WidgetSnapshot } from '@/models/widgetSnapshot';

/** plugins/withBackupRules.js excludes this directory from backups. */
const DIRECTORY_NAME = 'widgets';
const SNAPSHOT_FILE_NAME = 'snapshot.json';

function getFile(fileName: string): File {
  return new File(Paths.document, DIRECTORY_NAME, fileName);
}

async function readText(fileName: string): Promise<string | null> {
  const file = getFile(fileName);
  return file.exists ? file.text() : null;
}

/** A process that dies during the write leaves no partial file named `fileName`. */
async function writeText(fileName: string, text: string): Promise<void> {
  new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
  const temporaryFile = getFile(`${fileName}.partial`);
  temporaryFile.write(text);
  await temporaryFile.move(getFile(fileName), { overwrite: true });
}

/** Returns null until this version of the app has published a snapshot. */
export async function readSnapshot(): Promise<WidgetSnapshot | null> {
  const json = await readText(SNAPSHOT_FILE_NAME);
  const snapshot: WidgetSnapshot | null = json ? JSON.parse(json) : null;
  return snapshot?.version === WIDGET_SNAPSHOT_VERSION ? snapshot : null;
}

export function writeSnapshot(snapshot: WidgetSnapshot): Promise<void> {
  return writeText(SNAPSHOT_FILE_NAME, JSON.stringify(snapshot));
}

function getStoryFileName(widgetId: number): string {
  return `story-${widgetId}.txt`;
}

export function readStoryId(widgetId: number): Promise<string | null> {
  return readText(getStoryFileName(widgetId));
}

export function writeStoryId(widgetId: number, storyId: string): Promise<void> {
  return writeText(getStoryFileName(widgetId), storyId);
}

export function deleteStoryId(widgetId: number): void {
  const file = getFile(getStoryFileName(widgetId));
  if (file.exists) file.delete();
}
