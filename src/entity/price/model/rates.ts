import { recordOf } from '~/shared/lib';
import { CURRENCIES, ONE, toAmount, type Amount, type Currency } from '~/shared/money';

import type { PriceSnapshot } from './snapshot';

const GRAMS_PER_OUNCE = '31.1035';

export const CASH_RATE_PLACES = 4;

type InEachCurrency = Record<Currency, Amount>;

/** A snapshot with its divisions done once. `fx[a][b]` is the price of one `a` in `b`. */
export interface Rates {
  ounce: InEachCurrency;
  gram: InEachCurrency;
  fx: Record<Currency, InEachCurrency>;
  coinUsd: ReadonlyMap<string, string>;
}

export function deriveRates({ goldUsdPerOz, fx, crypto }: PriceSnapshot): Rates {
  const perUsd = recordOf(CURRENCIES, (code) => (code === 'USD' ? ONE : toAmount(fx[code])));
  const ounce = recordOf(CURRENCIES, (code) => perUsd[code].times(goldUsdPerOz));
  return {
    ounce,
    gram: recordOf(CURRENCIES, (code) => ounce[code].div(GRAMS_PER_OUNCE)),
    fx: recordOf(CURRENCIES, (from) => recordOf(CURRENCIES, (to) => perUsd[to].div(perUsd[from]))),
    coinUsd: new Map(Object.entries(crypto)),
  };
}

/** Null when the rate is not known. A currency converts to itself without one. */
export function convert(
  amount: Amount,
  from: Currency,
  to: Currency,
  rates: Rates | null
): Amount | null {
  if (from === to) return amount;
  return rates ? amount.times(rates.fx[from][to]) : null;
}

export function coinRate(coinId: string, currency: Currency, rates: Rates): Amount | null {
  const usd = rates.coinUsd.get(coinId);
  return usd ? rates.fx.USD[currency].times(usd) : null;
}
