export { LANGUAGES, NOTATIONS, type Language } from './languages';
export { translator, useLanguage } from './translator';
