import type { QueryClient } from '@tanstack/react-query';
import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite';
import type { ZodType } from 'zod';

import { storedQuery, type StoredQuery } from './queries';
import type { Change } from './store';

export interface TableContents<Row> {
  rows: Row[];
  /** Rows that fail the schema. They stay in the file and are reported. */
  unreadable: number;
}

interface TableShape<Row> {
  name: string;
  key: string;
  columns: readonly string[];
  schema: ZodType<Row>;
}

export interface Table<Row> {
  read: (db: SQLiteDatabase) => Promise<TableContents<Row>>;
  query: StoredQuery<TableContents<Row>>;
  put: (row: Row) => Change;
  remove: (id: string) => Change;
  clear: () => Change;
}

/** A table whose rows are read whole, in the order in which they were added. */
export function defineTable<Row extends Record<string, SQLiteBindValue>>(
  shape: TableShape<Row>
): Table<Row> {
  const { name, key, columns, schema } = shape;
  const upsert = `
    INSERT INTO ${name} (${key}, ${columns.join()}) VALUES (?${', ?'.repeat(columns.length)})
    ON CONFLICT (${key}) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`;

  async function read(db: SQLiteDatabase): Promise<TableContents<Row>> {
    const stored = await db.getAllAsync(`SELECT * FROM ${name} ORDER BY rowid`);
    const rows = stored.map((row) => schema.safeParse(row).data).filter((row) => row !== undefined);
    return { rows, unreadable: stored.length - rows.length };
  }

  const query = storedQuery(name, read);

  const showRows = (edit: (rows: Row[]) => Row[]) => (client: QueryClient) => {
    client.setQueryData(query.queryKey, (old) => old && { ...old, rows: edit(old.rows) });
  };

  return {
    read,
    query,
    put: (row) => ({
      write: (db) =>
        db.runAsync(
          upsert,
          [key, ...columns].map((column) => row[column] ?? null)
        ),
      show: showRows((rows) =>
        rows.some((old) => old[key] === row[key])
          ? rows.map((old) => (old[key] === row[key] ? row : old))
          : [...rows, row]
      ),
    }),
    remove: (id) => ({
      write: (db) => db.runAsync(`DELETE FROM ${name} WHERE ${key} = ?`, id),
      show: showRows((rows) => rows.filter((row) => row[key] !== id)),
      erases: true,
    }),
    clear: () => ({
      write: (db) => db.runAsync(`DELETE FROM ${name}`),
      show: (client) => client.setQueryData(query.queryKey, { rows: [], unreadable: 0 }),
      erases: true,
    }),
  };
}
