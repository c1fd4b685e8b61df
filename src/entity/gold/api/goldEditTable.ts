import { useSuspenseQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { defineTable, type Table, type TableContents } from '~/shared/db';

import { buildGoldTable, goldEditSchema, type GoldEdit, type GoldTable } from '../model/goldTable';

export const goldEditTable: Table<GoldEdit> = defineTable({
  name: 'goldEdits',
  key: 'goldType',
  columns: ['fineGramsPerUnit', 'premiumPct'],
  schema: goldEditSchema,
});

export const useGoldEdits = (): TableContents<GoldEdit> =>
  useSuspenseQuery(goldEditTable.query).data;

export function useGoldTable(): GoldTable {
  const { rows } = useGoldEdits();
  return useMemo(() => buildGoldTable(rows), [rows]);
}
