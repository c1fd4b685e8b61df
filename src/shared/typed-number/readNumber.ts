import { NOTATIONS, type Language } from '~/shared/i18n';
import { toAmount } from '~/shared/money';

import type { NumberRule } from './numberRules';
import { splitDigits, type Digits } from './splitDigits';

export type NumberError =
  | 'empty'
  | 'notANumber'
  | 'negative'
  | 'zero'
  | 'notWhole'
  | 'tooManyDecimals'
  | 'tooLarge'
  | 'outOfRange';

type Checked = { value: string } | { error: NumberError };

/** `ask` holds the readings to offer, and `ruledOut` says why one of the two is missing. */
export type NumberReading = Checked | { ask: string[]; ruledOut?: NumberError };

export const MAX_WHOLE_DIGITS = 15;

const TWO_READINGS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MINUS = /^[-−–]\s*/;

function check({ whole, fraction }: Digits, rule: NumberRule): Checked {
  const amount = toAmount(`0${whole}.${fraction}0`);
  if (amount.e >= MAX_WHOLE_DIGITS) return { error: 'tooLarge' };
  if (amount.decimalPlaces() > rule.maxDecimals) {
    return { error: rule.maxDecimals === 0 ? 'notWhole' : 'tooManyDecimals' };
  }
  if (amount.isZero() && !rule.allowsZero) return { error: 'zero' };
  const isOutOfRange =
    (rule.min && amount.lt(rule.min)) ||
    (rule.max && amount.gt(rule.max)) ||
    (rule.below && amount.gte(rule.below));
  return isOutOfRange ? { error: 'outOfRange' } : { value: amount.toFixed() };
}

function offer(readings: Checked[]): NumberReading {
  const ask = readings.flatMap((reading) => ('value' in reading ? [reading.value] : []));
  const ruledOut = readings.find((reading) => 'error' in reading);
  if (!ruledOut) return { ask };
  return ask.length > 0 ? { ask, ruledOut: ruledOut.error } : ruledOut;
}

/** Reads a number as people type it. Both marks work in both languages. */
export function readNumber(typed: string, rule: NumberRule, language: Language): NumberReading {
  const text = typed.trim();
  if (text === '') return { error: 'empty' };
  const digits = splitDigits(text.replace(MINUS, ''));
  if (!digits) return { error: 'notANumber' };
  if (MINUS.test(text)) return { error: 'negative' };

  const decimals = check(digits, rule);
  if (rule.likelyReading === 'onlyDecimals' || !TWO_READINGS.test(text)) return decimals;

  const thousands = check({ whole: digits.whole + digits.fraction, fraction: '' }, rule);
  const languageReading = text.includes(NOTATIONS[language].decimalMark) ? 'decimals' : 'thousands';
  if (languageReading !== rule.likelyReading) return offer([decimals, thousands]);
  return languageReading === 'decimals' ? decimals : thousands;
}
