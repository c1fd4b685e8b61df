/** Only a web page has a language and a title of its own. */
export const DocumentLanguage = (): null => null;
