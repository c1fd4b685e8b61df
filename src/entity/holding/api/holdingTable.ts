import { useSuspenseQuery } from '@tanstack/react-query';

import { defineTable, type Table, type TableContents } from '~/shared/db';

import { holdingSchema, type Holding } from '../model/holding';

export const holdingTable: Table<Holding> = defineTable({
  name: 'holdings',
  key: 'id',
  columns: [
    'kind',
    'goldType',
    'karat',
    'currencyCode',
    'coinId',
    'coinSymbol',
    'quantity',
    'ownRate',
    'ownRateCurrency',
    'note',
    'createdAt',
    'updatedAt',
  ],
  schema: holdingSchema,
});

export const useHoldings = (): TableContents<Holding> => useSuspenseQuery(holdingTable.query).data;
