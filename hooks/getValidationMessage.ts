import validationMessages from '@/locales/en/validation.json';
import { i18n } from '@/locales/i18n';

function isValidationKey(key: string): key is keyof typeof validationMessages {
  return key in validationMessages;
}

/** Translates the error of a form field, whose message is the key that its zod schema declares. */
export function getValidationMessage(error: { message?: string } | undefined): string | undefined {
  if (!error?.message) return undefined;
  return isValidationKey(error.message) ? i18n.t(`validation.${error.message}`) : error.message;
}
