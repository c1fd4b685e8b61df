import { goldItemKey, totalFineGrams, type GoldItem } from '~/entity/gold';
import { groupBy, type Group } from '~/shared/lib';
import { CURRENCIES, sum, toAmount, type Amount, type Currency } from '~/shared/money';

import type { Purchase } from './purchase';
import { saleRate, toOutcome, type GoldPricing, type Outcome } from './valuePurchase';

export interface Safe extends Outcome {
  currency: Currency;
  purchases: Purchase[];
  fineGrams: Amount;
  /** The cost of one fine gram, over the grams that were paid for. */
  averageGramCost: Amount | null;
  /** Null when the safe holds no gift, or one without a rate. */
  giftValue: Amount | null;
}

/** Purchases of one item at one sale rate, which can be valued as one. */
interface Lot extends GoldItem {
  quantity: Amount;
  value: Amount | null;
}

function toLots(purchases: readonly Purchase[], pricing: GoldPricing): Lot[] {
  const alike = groupBy(purchases, (p) => `${goldItemKey(p)} ${p.ownSaleRate}`);
  return Array.from(alike.values(), (group) => {
    const { goldType, karat } = group[0];
    const quantity = sum(group.map((purchase) => purchase.quantity));
    return {
      goldType,
      karat,
      quantity,
      value: saleRate(group[0], pricing)?.times(quantity) ?? null,
    };
  });
}

/** A part of a safe's value would show as a false loss, so one missing rate leaves it unknown. */
function valueOfAll(lots: readonly Lot[]): Amount | null {
  const values = lots.map((lot) => lot.value);
  return values.every((value) => value !== null) ? sum(values) : null;
}

function valueSafe(purchases: Group<Purchase>, pricing: GoldPricing): Safe {
  const byIsGift = groupBy(purchases, ({ costAmount }) => toAmount(costAmount).isZero());
  const gifts = toLots(byIsGift.get(true) ?? [], pricing);
  const paid = toLots(byIsGift.get(false) ?? [], pricing);
  const cost = sum(purchases.map(({ costAmount }) => costAmount));
  const paidGrams = totalFineGrams(paid, pricing.goldTable);

  return {
    ...toOutcome(cost, valueOfAll([...paid, ...gifts])),
    currency: purchases[0].costCurrency,
    purchases,
    fineGrams: paidGrams.plus(totalFineGrams(gifts, pricing.goldTable)),
    averageGramCost: paidGrams.isZero() ? null : cost.div(paidGrams),
    giftValue: gifts.length > 0 ? valueOfAll(gifts) : null,
  };
}

/** One safe for each currency that has a purchase. Safes are never added together. */
export function valueSafes(purchases: readonly Purchase[], pricing: GoldPricing): Safe[] {
  const byCurrency = groupBy(purchases, ({ costCurrency }) => costCurrency);
  return CURRENCIES.flatMap((currency) => {
    const inSafe = byCurrency.get(currency);
    return inSafe ? valueSafe(inSafe, pricing) : [];
  });
}
