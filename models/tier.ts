import { JournalError } from './errors';
import type { ThemeId } from './theme';

const FREE_PROJECT_LIMIT = 1;

export type TierAction =
  | { type: 'addProject'; projectCount: number }
  /** `newerProjectCount` counts the live projects created since the deletion. */
  | { type: 'restoreProject'; newerProjectCount: number }
  | { type: 'useTheme'; themeId: ThemeId }
  | { type: 'editObstacles' }
  | { type: 'generateSummary' }
  | { type: 'themeWidgets' };

export interface Tier {
  isPro: boolean;
}

/** The only function that decides what a tier may do. Screens and services both call it. */
export function isActionAllowed({ isPro }: Tier, action: TierAction): boolean {
  if (isPro) return true;
  switch (action.type) {
    case 'addProject':
      return action.projectCount < FREE_PROJECT_LIMIT;
    case 'restoreProject':
      return action.newerProjectCount === 0;
    case 'useTheme':
      return action.themeId === 'classic';
    case 'editObstacles':
    case 'generateSummary':
    case 'themeWidgets':
      return false;
  }
}

export function assertActionAllowed(tier: Tier, action: TierAction): void {
  if (!isActionAllowed(tier, action)) {
    throw new JournalError('proRequired', `Action ${JSON.stringify(action)} requires isPro`);
  }
}

/** The stored `themeId` survives a lapse of Pro, so the theme returns on renewal. */
export function getActiveThemeId(settings: Tier & { themeId: ThemeId }): ThemeId {
  const { themeId } = settings;
  return isActionAllowed(settings, { type: 'useTheme', themeId }) ? themeId : 'classic';
}
