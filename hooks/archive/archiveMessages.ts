import { getErrorMessage } from '@/hooks/toastStore';
import { i18n } from '@/locales/i18n';
import { ArchiveError } from '@/models/archive/archiveError';
import { MAX_FILE_COUNT } from '@/models/archive/archiveLayout';
import { truncateGraphemes } from '@/utils/text';

const MAX_PATH_LENGTH = 80;

/** Rounds up, so that freeing the stated amount is enough. */
export function formatByteCount(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / 1e6);
  if (megabytes < 1000) return i18n.t('archive.megabytes', { value: megabytes });
  return i18n.t('archive.gigabytes', { value: Math.ceil(megabytes / 100) / 10 });
}

export function describeFailure(
  error: Error,
  operation: 'export' | 'restore',
): { title: string; message: string } {
  if (!(error instanceof ArchiveError)) {
    return { title: i18n.t(`archive.${operation}.failed`), message: getErrorMessage(error) };
  }
  const { path = '', byteCount = 0 } = error.details;
  const messageKey =
    operation === 'export' && error.code === 'invalidJournal'
      ? 'archive.export.invalidJournal'
      : (`archive.errors.${error.code}.message` as const);
  return {
    title: i18n.t(`archive.errors.${error.code}.title`),
    message: i18n.t(messageKey, {
      path: truncateGraphemes(path, MAX_PATH_LENGTH),
      size: formatByteCount(byteCount),
      maxFileCount: MAX_FILE_COUNT,
    }),
  };
}
