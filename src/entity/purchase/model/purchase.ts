import { z } from 'zod';

import { goldItemShape, hasKaratIfNeeded } from '~/entity/gold';
import { CURRENCIES, storedAmount } from '~/shared/money';

export const purchaseSchema = z
  .object({
    id: z.string(),
    ...goldItemShape,
    quantity: storedAmount,
    costAmount: storedAmount,
    costCurrency: z.enum(CURRENCIES),
    purchasedOn: z.iso.date(),
    /** In the cost currency. */
    ownSaleRate: storedAmount.nullable(),
    note: z.string(),
    createdAt: z.string(),
  })
  .refine(hasKaratIfNeeded);

export type Purchase = z.infer<typeof purchaseSchema>;

const descending = (a: string, b: string): number => Number(a < b) - Number(a > b);

export const newestFirst = (purchases: readonly Purchase[]): Purchase[] =>
  [...purchases].sort(
    (a, b) => descending(a.purchasedOn, b.purchasedOn) || descending(a.createdAt, b.createdAt)
  );
