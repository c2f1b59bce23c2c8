import { encodeBase64 } from '@/dev/encodeBase64';
import type { TransferFiles } from '@/services/sync/transferFiles';

const MIME_TYPES = { jpg: 'image/jpeg', json: 'application/json' };

/** For browsers and Node. Reads `data:` and `blob:` URIs, and writes `data:` URIs. */
export const dataUriFiles: TransferFiles = {
  readFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  writeTemporaryFile: async (bytes, extension) =>
    `data:${MIME_TYPES[extension]};base64,${encodeBase64(bytes)}`,
  deleteTemporaryFile: () => undefined,
};
