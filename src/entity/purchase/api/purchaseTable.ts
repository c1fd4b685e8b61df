import { useSuspenseQuery } from '@tanstack/react-query';

import { defineTable, type Table, type TableContents } from '~/shared/db';

import { purchaseSchema, type Purchase } from '../model/purchase';

export const purchaseTable: Table<Purchase> = defineTable({
  name: 'purchases',
  key: 'id',
  columns: [
    'goldType',
    'karat',
    'quantity',
    'costAmount',
    'costCurrency',
    'purchasedOn',
    'ownSaleRate',
    'note',
    'createdAt',
  ],
  schema: purchaseSchema,
});

export const usePurchases = (): TableContents<Purchase> =>
  useSuspenseQuery(purchaseTable.query).data;
