import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { tr } from 'date-fns/locale/tr';

export const LANGUAGES = ['tr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

interface Notation {
  decimalMark: string;
  groupMark: string;
  percentSign: { prefix: string } | { suffix: string };
  momentPattern: string;
  dateLocale: Locale;
}

export const NOTATIONS: Record<Language, Notation> = {
  tr: {
    decimalMark: ',',
    groupMark: '.',
    percentSign: { prefix: '%' },
    momentPattern: 'd MMM yyyy HH:mm',
    dateLocale: tr,
  },
  en: {
    decimalMark: '.',
    groupMark: ',',
    percentSign: { suffix: '%' },
    momentPattern: 'd MMM yyyy, HH:mm',
    dateLocale: enUS,
  },
};
