import { useMemo } from 'react';

import { useLanguage } from '~/shared/i18n';

import { createFormat, type Format } from './createFormat';

export function useFormat(isMasked = false): Format {
  const language = useLanguage();
  return useMemo(() => createFormat(language, isMasked), [language, isMasked]);
}
