import { randomUUID } from 'expo-crypto';

import { holdingTable, type Holding } from '~/entity/holding';
import { purchaseTable, type Purchase } from '~/entity/purchase';
import type { Change } from '~/shared/db';

import type { PurchaseDraft } from './purchaseDraft';

/** A copy for the Portfolio. The two records are independent from here on. */
function toHolding(purchase: Purchase): Holding {
  const { goldType, karat, quantity, ownSaleRate, costCurrency, note, createdAt } = purchase;
  return {
    id: randomUUID(),
    kind: 'gold',
    goldType,
    karat,
    quantity,
    ownRate: ownSaleRate,
    ownRateCurrency: ownSaleRate === null ? null : costCurrency,
    note,
    createdAt,
    updatedAt: createdAt,
  };
}

export function purchaseChanges(
  { addsHolding, ...draft }: PurchaseDraft,
  stored: Purchase | null
): Change[] {
  const purchase = {
    ...draft,
    id: stored?.id ?? randomUUID(),
    createdAt: stored?.createdAt ?? new Date().toISOString(),
  };
  return [
    purchaseTable.put(purchase),
    ...(addsHolding ? [holdingTable.put(toHolding(purchase))] : []),
  ];
}
