import { Platform } from 'react-native';

import type { en } from '@/locales/en';
import { i18n } from '@/locales/i18n';

export type CloudTerms = typeof en.sync.clouds.iCloud;

/** Returns the names and instructions of this platform's cloud, as interpolation values. */
export function getCloudTerms(): CloudTerms {
  const cloudId = Platform.OS === 'ios' ? 'iCloud' : 'drive';
  return i18n.t(`sync.clouds.${cloudId}`, { returnObjects: true });
}
