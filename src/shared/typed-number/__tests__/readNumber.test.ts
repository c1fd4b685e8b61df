import * as fc from 'fast-check';

import { anyAmount } from '#test/arbitraries';
import { createFormat } from '~/shared/format';
import { LANGUAGES } from '~/shared/i18n';
import { toAmount } from '~/shared/money';

import { NUMBER_RULES, readNumber, writeNumber } from '..';

const {
  grams,
  pieces,
  cash,
  coins,
  money,
  cashRate,
  coinRate,
  karat,
  fineGrams,
  premium,
  discount,
} = NUMBER_RULES;
const anyLanguage = fc.constantFrom(...LANGUAGES);
const anyRule = fc.constantFrom(grams, pieces, cash, coins, money, cashRate, coinRate);

test('any stored number survives being shown in a form and read back', () => {
  const stored = anyRule.chain((rule) =>
    fc.tuple(
      fc.constant(rule),
      fc.oneof(anyAmount(15, rule.maxDecimals), anyAmount(3, Math.min(3, rule.maxDecimals)))
    )
  );
  fc.assert(
    fc.property(stored, anyLanguage, ([rule, value], language) => {
      expect(readNumber(writeNumber(value, rule, language), rule, language)).toEqual({ value });
    }),
    { numRuns: 2000 }
  );
});

test('money written by the app in one language reads the same in either', () => {
  fc.assert(
    fc.property(anyAmount(15, 2), anyLanguage, anyLanguage, (value, written, read) => {
      const text = createFormat(written).money(toAmount(value), 'TRY').slice(1);
      expect(readNumber(text, money, read)).toEqual({ value });
    })
  );
});

test('whatever is typed, each value given or offered is one that the field can hold', () => {
  const typed = fc.string({ unit: fc.constantFrom(..."0123456789012..,, '-e") });
  fc.assert(
    fc.property(typed, anyRule, anyLanguage, (text, rule, language) => {
      const { value, ask = [] } = readNumber(text, rule, language);
      for (const reading of value ? [value] : ask) {
        expect(reading).toMatch(/^[\d.]+$/);
        expect(toAmount(reading).decimalPlaces()).toBeLessThanOrEqual(rule.maxDecimals);
        expect(reading.replace(/\D|0/g, '')).toBe(text.replace(/\D|0/g, ''));
      }
    }),
    { numRuns: 2000 }
  );
});

test.each([
  ['1\u202f234\u00a0567,5', money, { value: '1234567.5' }],
  ['1’234.5', money, { value: '1234.5' }],
  ['−5', money, { error: 'negative' }],
  ['0.000.001', coins, { error: 'notANumber' }],
  ['1 234.567,8', money, { error: 'notANumber' }],
  ['2,500', pieces, { ask: ['2500'], ruledOut: 'notWhole' }],
  ['7', karat, { error: 'outOfRange' }],
  ['25', karat, { error: 'outOfRange' }],
  ['1.608', fineGrams, { ask: ['1.608'], ruledOut: 'outOfRange' }],
  ['1000', premium, { value: '1000' }],
  ['100', discount, { error: 'outOfRange' }],
])('Turkish "%s"', (text, rule, expected) => {
  expect(readNumber(text, rule, 'tr')).toEqual(expected);
});

test('a pasted wall of digits gets an error that names the cause', () => {
  expect(readNumber('9'.repeat(200_000), money, 'en')).toEqual({ error: 'tooLarge' });
  expect(readNumber(`0.${'9'.repeat(200_000)}`, money, 'en')).toEqual({ error: 'tooManyDecimals' });
});
