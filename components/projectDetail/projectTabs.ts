import type { ProjectTab } from '@/utils/routes';

export const PROJECT_TABS: readonly ProjectTab[] = ['timeline', 'cards', 'stories', 'obstacles'];

/** Returns the Timeline tab for a missing or unknown route parameter. */
export function parseProjectTab(parameter: string | undefined): ProjectTab {
  return PROJECT_TABS.find((tab) => tab === parameter) ?? 'timeline';
}
