import { createInstance } from 'i18next';

import { en, type Wording } from './locales/en';
import { tr } from './locales/tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Wording };
  }
}

export const translator = createInstance();

void translator.init({
  lng: 'en',
  resources: { en: { translation: en }, tr: { translation: tr } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
