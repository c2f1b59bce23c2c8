import type { ProjectTab } from '@/utils/routes';

export const PROJECT_TABS = ['timeline', 'cards', 'stories'] as const satisfies ProjectTab[];

export type ProjectDetailTab = (typeof PROJECT_TABS)[number];

/** Returns the Timeline tab for a missing or unknown route parameter. */
export function parseProjectTab(parameter: string | undefined): ProjectDetailTab {
  return PROJECT_TABS.find((tab) => tab === parameter) ?? 'timeline';
}
