import { useSuspenseQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { storedQuery, type Change, type StoredQuery } from '~/shared/db';

import { deriveRates, type Rates } from '../model/rates';
import { snapshotSchema, type PriceSnapshot } from '../model/snapshot';

/** A cached snapshot that cannot be read counts as none. The next reply replaces it. */
export const snapshotQuery: StoredQuery<PriceSnapshot | null> = storedQuery(
  'priceSnapshot',
  async (db) => {
    const row = await db.getFirstAsync<{ json: string }>(
      'SELECT json FROM priceSnapshot WHERE json_valid(json)'
    );
    return snapshotSchema.safeParse(row && JSON.parse(row.json)).data ?? null;
  }
);

export const putSnapshot = (snapshot: PriceSnapshot): Change => ({
  write: (db) => db.runAsync('REPLACE INTO priceSnapshot VALUES (1, ?)', JSON.stringify(snapshot)),
  show: (client) => client.setQueryData(snapshotQuery.queryKey, snapshot),
});

export const clearSnapshot = (): Change => ({
  write: (db) => db.runAsync('DELETE FROM priceSnapshot'),
  show: (client) => client.setQueryData(snapshotQuery.queryKey, null),
});

export const useSnapshot = (): PriceSnapshot | null => useSuspenseQuery(snapshotQuery).data;

export function useRates(): Rates | null {
  const snapshot = useSnapshot();
  return useMemo(() => snapshot && deriveRates(snapshot), [snapshot]);
}
