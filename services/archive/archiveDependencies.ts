import type { Database } from '@/services/database/database';
import type { PhotoStorage } from '@/services/photos/photoStorage';

import type { ArchiveService } from './archiveService';

export interface ArchiveDependencies {
  database: Database;
  photoStorage: PhotoStorage;
  archiveService: ArchiveService;
}
