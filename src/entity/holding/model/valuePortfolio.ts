import { totalFineGrams } from '~/entity/gold';
import { groupBy, recordOf } from '~/shared/lib';
import { sum, type Amount } from '~/shared/money';

import { HOLDING_KINDS, pricedAssetKey, type Holding, type HoldingKind } from './holding';
import { valueHolding, type Pricing } from './valueHolding';

export interface Subtotal {
  /** Null when there are holdings and none of them could be counted. */
  value: Amount | null;
  leftOut: number;
}

export interface PortfolioValue extends Subtotal {
  inGrams: Amount | null;
  fineGramsHeld: Amount;
  byKind: Record<HoldingKind, Subtotal>;
}

/** Holdings of one asset at one rate, which can be valued as one. */
interface Position {
  holding: Holding;
  quantity: Amount;
  count: number;
}

function toPositions(holdings: readonly Holding[]): Position[] {
  return Array.from(groupBy(holdings, pricedAssetKey).values(), (group) => ({
    holding: group[0],
    quantity: sum(group.map(({ quantity }) => quantity)),
    count: group.length,
  }));
}

function addUp(positions: readonly Position[], pricing: Pricing): Subtotal {
  const values: Amount[] = [];
  let leftOut = 0;
  for (const { holding, quantity, count } of positions) {
    const line = valueHolding(holding, quantity, pricing);
    if (line?.currency === pricing.currency) values.push(line.value);
    else leftOut += count;
  }
  return { value: values.length === 0 && leftOut > 0 ? null : sum(values), leftOut };
}

/** `unreadable` is the number of stored holdings that could not be read. */
export function valuePortfolio(
  holdings: readonly Holding[],
  unreadable: number,
  pricing: Pricing
): PortfolioValue {
  const positions = groupBy(toPositions(holdings), ({ holding }) => holding.kind);
  const byKind = recordOf(HOLDING_KINDS, (kind) => addUp(positions.get(kind) ?? [], pricing));

  const subtotals = Object.values(byKind);
  const unvalued = subtotals.reduce((count, subtotal) => count + subtotal.leftOut, 0);
  const leftOut = unvalued + unreadable;
  const isAllLeftOut = leftOut > 0 && unvalued === holdings.length;
  const value = isAllLeftOut ? null : sum(subtotals.flatMap((subtotal) => subtotal.value ?? []));

  const gold = (positions.get('gold') ?? []).flatMap(({ holding, quantity }) =>
    holding.kind === 'gold' ? { goldType: holding.goldType, karat: holding.karat, quantity } : []
  );
  return {
    value,
    leftOut,
    byKind,
    inGrams: value && pricing.rates && value.div(pricing.rates.gram[pricing.currency]),
    fineGramsHeld: totalFineGrams(gold, pricing.goldTable),
  };
}
