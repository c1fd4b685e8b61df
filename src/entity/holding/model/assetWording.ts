import type { TFunction } from 'i18next';

import { goldGlyph, goldName, goldQuantity } from '~/entity/gold';
import { CASH_RATE_PLACES, findCoin } from '~/entity/price';
import type { Format } from '~/shared/format';
import { CURRENCY_SYMBOLS, type Amount, type Currency } from '~/shared/money';

import type { Asset } from './holding';

interface AssetWording {
  name: string;
  glyph: string;
  quantity: (amount: Amount) => string;
  rate: (amount: Amount | null, currency: Currency) => string;
}

export function describeAsset(asset: Asset, format: Format, t: TFunction): AssetWording {
  switch (asset.kind) {
    case 'gold':
      return {
        rate: format.rate,
        name: goldName(asset, t),
        glyph: goldGlyph(asset),
        quantity: (amount) => goldQuantity(asset.goldType, amount, format, t),
      };
    case 'currency':
      return {
        name: t(`currency.${asset.currencyCode}`),
        glyph: CURRENCY_SYMBOLS[asset.currencyCode],
        quantity: (amount) => `${format.quantity(amount)} ${asset.currencyCode}`,
        rate: (amount, currency) => format.rate(amount, currency, CASH_RATE_PLACES),
      };
    case 'crypto':
      return {
        rate: format.rate,
        name: findCoin(asset.coinId)?.name ?? asset.coinSymbol,
        glyph: asset.coinSymbol.charAt(0),
        quantity: (amount) => `${format.quantity(amount)} ${asset.coinSymbol}`,
      };
  }
}
