import type { TFunction } from 'i18next';

import {
  MAX_WHOLE_DIGITS,
  type NumberError,
  type NumberReading,
  type NumberRule,
} from '~/shared/typed-number';

function explainError(error: NumberError, rule: NumberRule, t: TFunction): string {
  switch (error) {
    case 'tooManyDecimals':
      return t('number.tooManyDecimals', { limit: rule.maxDecimals });
    case 'tooLarge':
      return t('number.tooLarge', { limit: MAX_WHOLE_DIGITS });
    case 'outOfRange':
      if (rule.min) return t('number.between', { min: rule.min, max: rule.max });
      return rule.max
        ? t('number.atMost', { limit: rule.max })
        : t('number.below', { limit: rule.below });
    default:
      return t(`number.${error}`);
  }
}

/** Why a field's text cannot be saved, or null if it can. */
export function explainNumber(
  reading: NumberReading,
  rule: NumberRule,
  t: TFunction
): string | null {
  if ('value' in reading) return null;
  if ('error' in reading) return explainError(reading.error, rule, t);
  if (!reading.ruledOut) return t('number.twoReadings');
  return `${explainError(reading.ruledOut, rule, t)} ${t('number.oneReadingLeft')}`;
}
