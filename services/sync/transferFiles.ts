export type Bytes = Uint8Array<ArrayBuffer>;

/** The device files that a SyncStore uploads from and downloads to. */
export interface TransferFiles {
  readFile: (uri: string) => Promise<Bytes>;
  /** Returns the URI of the new file. */
  writeTemporaryFile: (bytes: Bytes, extension: 'jpg' | 'json') => Promise<string>;
  deleteTemporaryFile: (uri: string) => void;
}
