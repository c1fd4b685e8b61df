import { z } from 'zod';

import { goldItemKey, goldItemShape, hasKaratIfNeeded, type GoldItem } from '~/entity/gold';
import { CURRENCIES, storedAmount, type Currency } from '~/shared/money';

export const HOLDING_KINDS = ['gold', 'currency', 'crypto'] as const;

export type HoldingKind = (typeof HOLDING_KINDS)[number];

/** What is held, apart from how much of it. */
export type Asset =
  | ({ kind: 'gold' } & GoldItem)
  | { kind: 'currency'; currencyCode: Currency }
  | { kind: 'crypto'; coinId: string; coinSymbol: string };

const common = z.object({
  id: z.string(),
  quantity: storedAmount,
  ownRate: storedAmount.nullable(),
  ownRateCurrency: z.enum(CURRENCIES).nullable(),
  note: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export const holdingSchema = z
  .discriminatedUnion('kind', [
    common.extend({ kind: z.literal('gold'), ...goldItemShape }).refine(hasKaratIfNeeded),
    common.extend({ kind: z.literal('currency'), currencyCode: z.enum(CURRENCIES) }),
    common.extend({ kind: z.literal('crypto'), coinId: z.string(), coinSymbol: z.string() }),
  ])
  .refine(({ ownRate, ownRateCurrency }) => ownRate === null || ownRateCurrency !== null);

export type Holding = z.infer<typeof holdingSchema>;

export type PricedAsset = Asset & Pick<Holding, 'ownRate' | 'ownRateCurrency'>;

function assetKey(asset: Asset): string {
  switch (asset.kind) {
    case 'gold':
      return `gold ${goldItemKey(asset)}`;
    case 'currency':
      return `currency ${asset.currencyCode}`;
    case 'crypto':
      return `crypto ${asset.coinId}`;
  }
}

/** Equal for holdings of the same asset at the same rate. */
export const pricedAssetKey = (asset: PricedAsset): string =>
  `${assetKey(asset)} ${asset.ownRate} ${asset.ownRateCurrency}`;

/** One holding of each coin that is held. */
export function heldCoins(holdings: readonly Holding[]): Extract<Asset, { kind: 'crypto' }>[] {
  const coins = holdings.filter((holding) => holding.kind === 'crypto');
  return [...new Map(coins.map((coin) => [coin.coinId, coin])).values()];
}
