import { Linking } from 'react-native';

import { showToast } from '@/hooks/toastStore';
import { i18n } from '@/locales/i18n';

export function openStorePage(url: string): void {
  Linking.openURL(url).catch(() => showToast({ message: i18n.t('pro.linkFailed'), tone: 'error' }));
}
