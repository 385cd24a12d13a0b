import { customAlphabet } from 'nanoid/non-secure';

import type { Database } from '@/lib/database';

export type Value = string | number | null;

/** Letters only, so that a spreadsheet never reads an id as a number. */
export const newId: () => string = customAlphabet('bcdfghjkmnpqrstvwxyz', 14);

export const all = <Row>(db: Database, sql: string, ...values: Value[]): Promise<Row[]> =>
  db.getAllAsync<Row>(sql, values);

export const one = <Row>(db: Database, sql: string, ...values: Value[]): Promise<Row | null> =>
  db.getFirstAsync<Row>(sql, values);

export async function run(db: Database, sql: string, ...values: Value[]): Promise<void> {
  await db.runAsync(sql, values);
}

/** Inserts a row, or updates the one with the same `key`. Column names come from code, never from input. */
export function put(
  db: Database,
  table: string,
  row: Record<string, Value | boolean>,
  key = 'id',
): Promise<void> {
  const columns = Object.keys(row);
  const updates = columns
    .filter((column) => column !== key)
    .map((column) => `${column} = excluded.${column}`);
  return run(
    db,
    `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})
     ON CONFLICT (${key}) DO UPDATE SET ${updates}`,
    ...Object.values(row).map((value) => (typeof value === 'boolean' ? Number(value) : value)),
  );
}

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
