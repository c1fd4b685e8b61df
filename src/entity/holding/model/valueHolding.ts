import { goldRate, type GoldTable } from '~/entity/gold';
import { coinRate, convert, type Rates } from '~/entity/price';
import { toAmount, type Amount, type Currency } from '~/shared/money';

import type { Asset, PricedAsset } from './holding';

/** Everything that a value depends on, apart from the holding. */
export interface Pricing {
  rates: Rates | null;
  goldTable: GoldTable;
  currency: Currency;
}

interface HoldingValue {
  rate: Amount;
  value: Amount;
  /** The pricing's currency, except for an own rate that cannot be converted yet. */
  currency: Currency;
}

export function suggestRate(asset: Asset, { rates, goldTable, currency }: Pricing): Amount | null {
  if (!rates) return null;
  switch (asset.kind) {
    case 'gold':
      return goldRate(asset, goldTable, rates.gram[currency]);
    case 'currency':
      return rates.fx[asset.currencyCode][currency];
    case 'crypto':
      return coinRate(asset.coinId, currency, rates);
  }
}

/** An own rate always wins, even a rate of zero. Null means that there is no rate at all. */
export function valueHolding(
  asset: PricedAsset,
  quantity: Amount,
  pricing: Pricing
): HoldingValue | null {
  const at = (rate: Amount | null, currency: Currency): HoldingValue | null =>
    rate && { rate, value: rate.times(quantity), currency };

  if (asset.ownRate === null || asset.ownRateCurrency === null) {
    return at(suggestRate(asset, pricing), pricing.currency);
  }
  const ownRate = toAmount(asset.ownRate);
  const converted = convert(ownRate, asset.ownRateCurrency, pricing.currency, pricing.rates);
  return at(converted, pricing.currency) ?? at(ownRate, asset.ownRateCurrency);
}
