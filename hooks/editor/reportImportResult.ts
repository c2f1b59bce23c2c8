import { playHaptic } from '@/hooks/playHaptic';
import { showToast } from '@/hooks/toastStore';
import { i18n } from '@/locales/i18n';
import { getErrorCode } from '@/models/errors';
import type { ImportResult } from '@/services/photos/importPhotos';

/** Tells the user about every picked photo that was not attached. */
export function reportImportResult({ errors, isLimitExceeded }: ImportResult): void {
  const messages = [
    errors.length > 0 && i18n.t('editor.photos.importFailed', { count: errors.length }),
    errors.some((error) => getErrorCode(error) === 'storageFull') && i18n.t('errors.storageFull'),
    isLimitExceeded && i18n.t('errors.photoLimit'),
  ].filter(Boolean);
  if (messages.length === 0) return;

  playHaptic('warning');
  showToast({ message: messages.join(' '), tone: 'error' });
}
