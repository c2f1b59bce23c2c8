import { router } from 'expo-router';

import { paths } from '@/utils/routes';

/** Returns to the previous screen, or to Projects when there is none. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace(paths.projects);
}
