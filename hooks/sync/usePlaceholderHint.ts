import { useTranslation } from 'react-i18next';

import { usePlaceholderState } from './usePlaceholderState';

/** The accessibility hint for a control whose own label hides its placeholder's text. */
export function usePlaceholderHint(photoId: string): string | undefined {
  const { t } = useTranslation();
  const state = usePlaceholderState(photoId);
  return state && t(`sync.photo.${state}.message`);
}
