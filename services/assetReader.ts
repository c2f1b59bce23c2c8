export interface AssetReader {
  /** Returns the bytes of a bundled asset. `moduleId` is the value that importing it gives. */
  readBase64: (moduleId: number) => Promise<string>;
}
