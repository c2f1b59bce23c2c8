import { File, Paths } from 'expo-file-system';
import { v4 as generateUuid } from 'uuid';

import type { TransferFiles } from '@/services/sync/transferFiles';

export const transferFiles: TransferFiles = {
  readFile: (uri) => new File(uri).bytes(),
  writeTemporaryFile: async (bytes, extension) => {
    const file = new File(Paths.cache, `${generateUuid()}.${extension}`);
    file.create();
    file.write(bytes);
    return file.uri;
  },
  deleteTemporaryFile: (uri) => {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
