import { goldRate, type GoldItem, type GoldTable } from '~/entity/gold';
import type { Rates } from '~/entity/price';
import { percentOf, roundForDisplay, toAmount, type Amount } from '~/shared/money';

import type { Purchase } from './purchase';

export interface GoldPricing {
  rates: Rates | null;
  goldTable: GoldTable;
}

/** Value, profit and percentage are null when a rate is missing. A gift has no percentage. */
export interface Outcome {
  cost: Amount;
  value: Amount | null;
  profit: Amount | null;
  percent: Amount | null;
}

type Bought = GoldItem & Pick<Purchase, 'costCurrency'>;
type Sellable = Bought & Pick<Purchase, 'ownSaleRate'>;

export const suggestSaleRate = (item: Bought, { rates, goldTable }: GoldPricing): Amount | null =>
  rates && goldRate(item, goldTable, rates.gram[item.costCurrency]);

/** An own rate always wins, even a rate of zero. */
export const saleRate = (item: Sellable, pricing: GoldPricing): Amount | null =>
  item.ownSaleRate === null ? suggestSaleRate(item, pricing) : toAmount(item.ownSaleRate);

export function toOutcome(cost: Amount, value: Amount | null): Outcome {
  const profit = value && value.minus(cost);
  return { cost, value, profit, percent: profit && percentOf(profit, cost) };
}

export function valuePurchase(
  purchase: Sellable & Pick<Purchase, 'quantity' | 'costAmount'>,
  pricing: GoldPricing
): Outcome {
  const value = saleRate(purchase, pricing)?.times(purchase.quantity) ?? null;
  return toOutcome(toAmount(purchase.costAmount), value);
}

/** The cost of what is left after part of a purchase is sold, to the cent. */
export const costOfRemainder = (purchase: Purchase, remaining: Amount): Amount =>
  roundForDisplay(remaining.times(purchase.costAmount).div(purchase.quantity), 2);
