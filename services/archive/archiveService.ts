import type { ArchiveEntry } from '@/models/archive/archiveLayout';

import type { TaskControl } from './taskControl';

export interface ArchiveFile {
  uri: string;
  name: string;
  byteCount: number;
}

/** Builds one ZIP file in temporary storage. Photos pass by URI and never enter the JS heap. */
export interface ArchiveWriter {
  addText: (path: string, text: string) => Promise<void>;
  addFile: (path: string, sourceUri: string) => Promise<void>;
  /** After an abort, it rejects only once the writing has stopped. */
  writeArchive: (fileName: string, control: TaskControl) => Promise<ArchiveFile>;
  /** Also deletes the written archive. */
  deleteFiles: () => Promise<void>;
}

/** Reads one ZIP file through its central directory. A `path` parameter uses forward slashes. */
export interface ArchiveReader {
  /** Returns up to `byteCount` bytes from the start of the file itself. */
  readPrefix: (byteCount: number) => Promise<Uint8Array>;
  /** Extracts nothing. Paths are as the archive stores them. */
  listEntries: () => Promise<ArchiveEntry[]>;
  /** Rejects, without loading the text, when the extracted size differs from `entry.byteCount`. */
  readText: (entry: ArchiveEntry) => Promise<string>;
  /** Returns URIs by file name. The next extraction deletes these files. */
  extractDirectory: (path: string, signal: AbortSignal) => Promise<Map<string, string>>;
  /** Never deletes the user's own file. */
  deleteFiles: () => Promise<void>;
}

export interface ArchiveService {
  getFreeByteCount: () => Promise<number>;
  getFileByteCount: (uri: string) => Promise<number>;
  /** Deletes the files of the previous writer. */
  createWriter: () => Promise<ArchiveWriter>;
  /** Resolves when the share sheet closes. The receiving app may still be reading the file. */
  shareFile: (file: ArchiveFile) => Promise<void>;
  /** Returns null when the user cancels. */
  pickFile: () => Promise<ArchiveFile | null>;
  openReader: (file: ArchiveFile) => Promise<ArchiveReader>;
  /** Deletes the temporary files of earlier launches. */
  deleteStaleFiles: () => Promise<void>;
}
