import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import type { SQLiteDatabase } from 'expo-sqlite';

import { openDatabase } from './openDatabase';
import { failAs } from './StorageError';

/** One edit to the stored data, and the same edit to what the screens show. */
export interface Change {
  write: (db: SQLiteDatabase) => Promise<unknown>;
  show: (client: QueryClient) => void;
  erases?: boolean;
}

interface Store {
  read: <Result>(task: (db: SQLiteDatabase) => Promise<Result>) => Promise<Result>;
  write: (changes: readonly Change[]) => Promise<void>;
}

/** Everything takes turns: overlapping transactions on one connection would half-apply. */
export async function openStore(): Promise<Store> {
  const db = await openDatabase().catch(failAs('unusable'));
  const turns = new Mutex();

  async function write(changes: readonly Change[]): Promise<void> {
    await db.withTransactionAsync(async () => {
      for (const change of changes) await change.write(db);
    });
    // Moving rows between pages can leave copies that `secure_delete` misses. The deletion stands
    // even if there is no room to rebuild the file, so that failure is not the caller's.
    if (changes.some((change) => change.erases)) await db.execAsync('VACUUM').catch(() => {});
  }

  return {
    read: (task) => turns.runExclusive(() => task(db)).catch(failAs('unusable')),
    write: (changes) => turns.runExclusive(() => write(changes)).catch(failAs('unusable')),
  };
}

export const storeQuery = queryOptions({ queryKey: ['store'], queryFn: openStore });
