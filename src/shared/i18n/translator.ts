import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import type { Language } from './languages';
import { en, type Wording } from './locales/en';
import { tr } from './locales/tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Wording };
  }
}

export const translator = createInstance();

void translator.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en }, tr: { translation: tr } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const useLanguage = (): Language => useTranslation().i18n.language as Language;
