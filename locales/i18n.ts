// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  // Text falls back to English, while interpolated numbers follow the device's locale.
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Text components never interpret markup. Code that builds HTML escapes its own values.
  interpolation: { escapeValue: false },
});

const deviceNumberFormat = new Intl.NumberFormat();
i18n.services.formatter?.add('number', (value: number) => deviceNumberFormat.format(value));
