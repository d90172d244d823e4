import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { ja } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, and i18next then applies the English rule to every language.
// The Japanese text therefore defines both the `_one` and the `_other` keys.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
