import { router } from 'expo-router';

import { getEntryPath } from '@/utils/routes';

export function openEntry(entryId: string): void {
  router.push(getEntryPath(entryId));
}
