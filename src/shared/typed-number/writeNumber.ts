import { NOTATIONS, type Language } from '~/shared/i18n';

import type { NumberRule } from './numberRules';
import { readNumber } from './readNumber';

/** A stored number with the language's decimal mark and no grouping. */
export const plainNumber = (value: string, language: Language): string =>
  value.replace('.', NOTATIONS[language].decimalMark);

/** The text for a field, such that reading it gives `value` back without a question. */
export function writeNumber(value: string, rule: NumberRule, language: Language): string {
  const text = plainNumber(value, language);
  return 'ask' in readNumber(text, rule, language) ? `${text}0` : text;
}
