import {
  queryOptions,
  useQueryClient,
  type DataTag,
  type QueryKey,
  type UnusedSkipTokenOptions,
} from '@tanstack/react-query';
import type { SQLiteDatabase } from 'expo-sqlite';
import { useCallback } from 'react';

import { storeQuery, type Change } from './store';

export type StoredQuery<Data> = UnusedSkipTokenOptions<Data> & {
  queryKey: DataTag<QueryKey, Data, Error>;
};

export function storedQuery<Data>(
  name: string,
  read: (db: SQLiteDatabase) => Promise<Data>
): StoredQuery<Data> {
  return queryOptions<Data>({
    queryKey: [name],
    queryFn: async ({ client }) => (await client.query(storeQuery)).read(read),
  });
}

/** Writes changes in one transaction. The screens see them only once they are stored. */
export function useCommit(): (...changes: Change[]) => Promise<void> {
  const client = useQueryClient();
  return useCallback(
    async (...changes) => {
      const store = await client.query(storeQuery);
      await store.write(changes);
      changes.forEach((change) => change.show(client));
    },
    [client]
  );
}
