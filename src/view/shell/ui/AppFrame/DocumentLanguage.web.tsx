import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

export function DocumentLanguage(): null {
  const { t, i18n } = useTranslation();
  useLayoutEffect(() => {
    document.documentElement.lang = i18n.language;
    document.title = t('app.name');
  }, [i18n.language, t]);
  return null;
}
