import { customAlphabet } from 'nanoid/non-secure';

import type { Database } from '@/lib/database';

export type Value = string | number | null;

/** Letters only, so that a spreadsheet never reads an id as a number. */
export const newId: () => string = customAlphabet('bcdfghjkmnpqrstvwxyz', 14);

export const all = <Row>(db: Database, sql: string, ...values: Value[]): Promise<Row[]> =>
  db.getAllAsync<Row>(sql, values);

export const one = <Row>(db: Database, sql: string, ...values: Value[]): Promise<Row | null> =>
  db.getFirstAsync<Row>(sql, values);

/** The arguments of `json_object` for these comma-separated columns, each under its own name. */
export const fields = (columns: string): string => columns.replace(/\w+/g, `'$&', $&`);

/** For a query whose one column is `record`. JSON crosses to JavaScript faster than many columns. */
export const records = async <T>(db: Database, sql: string, ...values: Value[]): Promise<T[]> =>
  (await all<{ record: string }>(db, sql, ...values)).map(({ record }) => JSON.parse(record));

export async function run(db: Database, sql: string, ...values: Value[]): Promise<void> {
  await db.runAsync(sql, values);
}

export type NewRow = Record<string, Value | boolean>;

// SQLite takes 32,766 values in a statement.
const ROWS_AT_ONCE = 500;

/** Inserts rows, or updates those with the same `key`. Column names come from code, never from input. */
export async function putAll(
  db: Database,
  table: string,
  rows: NewRow[],
  key = 'id',
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const blanks = `(${columns.map(() => '?')})`;
  const updates = columns
    .filter((column) => column !== key)
    .map((column) => `${column} = excluded.${column}`);
  for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
    const some = rows.slice(start, start + ROWS_AT_ONCE);
    await run(
      db,
      `INSERT INTO ${table} (${columns}) VALUES ${some.map(() => blanks)}
       ON CONFLICT (${key}) DO UPDATE SET ${updates}`,
      ...some
        .flatMap((row) => columns.map((column) => row[column]))
        .map((value) => (typeof value === 'boolean' ? Number(value) : value)),
    );
  }
}

export const put = (db: Database, table: string, row: NewRow, key?: string): Promise<void> =>
  putAll(db, table, [row], key);

export async function inTransaction<T>(db: Database, work: () => Promise<T>): Promise<T> {
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    const result = await work();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and its second error would hide the first.
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Takes a quarter, then a truck's id or null for all trucks. */
export const IN_QUARTER = 'quarter = ? AND truckId = coalesce(?, truckId)';
