import { z } from 'zod';

import { goldUnit, type GoldEdit, type GoldTerms, type GoldType } from '~/entity/gold';
import { numberInput, optionalNumberInput, unusedInput } from '~/shared/form';
import type { Language } from '~/shared/i18n';
import { toAmount } from '~/shared/money';
import { NUMBER_RULES, writeNumber, type NumberRule } from '~/shared/typed-number';

/** A phone's decimal keypad has no minus key, so the premium's sign is a choice of its own. */
export const DIRECTIONS = ['above', 'below'] as const;

export interface TermsValues {
  fineGrams: string;
  direction: (typeof DIRECTIONS)[number];
  premium: string;
}

export const premiumRule = (direction: TermsValues['direction']): NumberRule =>
  direction === 'above' ? NUMBER_RULES.premium : NUMBER_RULES.discount;

export function termsValues(
  { fineGramsPerUnit, premiumPct }: GoldTerms,
  language: Language
): TermsValues {
  const direction = premiumPct.isNegative() ? 'below' : 'above';
  return {
    fineGrams: writeNumber(fineGramsPerUnit.toFixed(), NUMBER_RULES.fineGrams, language),
    direction,
    premium: writeNumber(premiumPct.abs().toFixed(), premiumRule(direction), language),
  };
}

export const termsInput = (
  goldType: GoldType,
  values: TermsValues,
  language: Language
): z.ZodType<GoldEdit, TermsValues> =>
  z
    .object({
      fineGrams:
        goldUnit(goldType) === 'pieces'
          ? numberInput(NUMBER_RULES.fineGrams, language)
          : unusedInput,
      direction: z.enum(DIRECTIONS),
      premium: optionalNumberInput(premiumRule(values.direction), language),
    })
    .transform(({ fineGrams, direction, premium }) => ({
      goldType,
      fineGramsPerUnit: fineGrams,
      premiumPct: toAmount(premium ?? 0)
        .times(direction === 'below' ? -1 : 1)
        .toFixed(),
    }));
