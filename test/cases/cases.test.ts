import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { aHolding, aPurchase } from '#test/records';
import { buildGoldTable } from '~/entity/gold';
import { valueHolding, valuePortfolio } from '~/entity/holding';
import { deriveRates } from '~/entity/price';
import { readOwnReply } from '~/entity/price/api/readReply';
import { newestFirst, valuePurchase, valueSafes } from '~/entity/purchase';
import { createFormat, NO_VALUE } from '~/shared/format';
import { toAmount } from '~/shared/money';
import { NUMBER_RULES, readNumber } from '~/shared/typed-number';

const folder = path.resolve(process.env.CASES_DIR || __dirname);

/** A figure as the screens write it, less its symbol and grouping. */
function shown(amount) {
  const text = createFormat('en').money(amount, 'USD');
  return text === NO_VALUE ? null : text.replace(/[$,]/g, '');
}

function pricingOf({ snapshot, goldEdits = {} }) {
  const edits = Object.entries(goldEdits).map(([goldType, edit]) => ({
    goldType,
    fineGramsPerUnit: edit.fineGramsPerUnit?.toString() ?? null,
    premiumPct: String(edit.premiumPct ?? 0),
  }));
  return {
    rates: snapshot && deriveRates(readOwnReply(snapshot, Object.keys(snapshot.crypto))),
    goldTable: buildGoldTable(edits),
  };
}

function runPortfolio(given) {
  const pricing = { ...pricingOf(given), currency: given.display };
  const holdings = given.holdings.map(aHolding);
  const { value, inGrams, leftOut } = valuePortfolio(holdings, 0, pricing);
  const lines = holdings.map((holding) => {
    const line = valueHolding(holding, toAmount(holding.quantity), pricing);
    return [holding.id, line && { value: shown(line.value), currency: line.currency }];
  });
  return {
    lines: Object.fromEntries(lines),
    total: shown(value),
    grams: shown(inGrams),
    partial: leftOut > 0,
  };
}

function runVault(given) {
  const pricing = pricingOf(given);
  const safes = valueSafes(given.purchases.map(aPurchase), pricing).map((safe) => ({
    currency: safe.currency,
    cost: shown(safe.cost),
    value: shown(safe.value),
    profit: shown(safe.profit),
    percent: shown(safe.percent),
    purchases: newestFirst(safe.purchases).map((purchase) => {
      const { value, profit } = valuePurchase(purchase, pricing);
      return { id: purchase.id, value: shown(value), profit: shown(profit) };
    }),
  }));
  return { safes };
}

function runTypedNumber({ text, field, language }) {
  const reading = readNumber(text, NUMBER_RULES[field], language);
  return 'ask' in reading ? { ask: reading.ask } : reading;
}

const RUNNERS = {
  'portfolio.json': runPortfolio,
  'vault.json': runVault,
  'typed-numbers.json': runTypedNumber,
};

describe.each(readdirSync(folder).filter((file) => file in RUNNERS))('%s', (file) => {
  for (const given of JSON.parse(readFileSync(path.join(folder, file), 'utf8'))) {
    test(given.name ?? `"${given.text}" in ${given.field}, ${given.language}`, () => {
      expect(RUNNERS[file](given)).toEqual(given.expect);
    });
  }
});
