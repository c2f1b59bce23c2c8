import { z } from 'zod';

import { ENTRY_ORDERS } from './entry';
import { PRO_PLANS } from './purchases';
import { THEME_IDS } from './theme';

/** Per-device settings, which never sync. A missing or invalid value takes its default. */
export const settingsSchema = z.object({
  themeId: z.enum(THEME_IDS).catch('classic'),
  timelineOrder: z.enum(ENTRY_ORDERS).catch('newestFirst'),
  lastProjectId: z.string().nullable().catch(null),
  isPro: z.boolean().catch(false),
  /** The latest plan. It survives a lapse, which distinguishes a former subscriber. */
  proPlan: z.enum(PRO_PLANS).nullable().catch(null),
  proWillRenew: z.boolean().nullable().catch(null),
  proExpiresAt: z.number().nullable().catch(null),
  /** The AI provider that may receive notes. Any other provider needs a new consent. */
  consentedProviderName: z.string().nullable().catch(null),
  widgetStoryId: z.string().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
