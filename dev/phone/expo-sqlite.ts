// Real SQLite, in memory, behind the calls that the app makes to expo-sqlite.
import initSqlJs, { type Database, type SqlJsStatic, type SqlValue } from 'sql.js';

import { disk } from './disk';
import { lasting } from './state';

export const defaultDatabaseDirectory = '/documents/SQLite';

const engine = lasting('sqlEngine', () => ({ loaded: null as Promise<SqlJsStatic> | null }));

export const sqlite = lasting('sqlite', () => ({
  /** Outlives connections, as a file on disk would. */
  file: null as Database | null,
  /** Sees each statement first, and fails it by throwing. */
  beforeStatement: null as ((sql: string) => void) | null,
  opened: [] as object[],
}));

// This module loads again only after a kill, which undoes any transaction that was under way.
try {
  sqlite.file?.run('ROLLBACK');
} catch {
  // There was none.
}

function admit(sql: string): void {
  sqlite.beforeStatement?.(sql);
  if (disk.room === 0 && /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|ALTER|DROP)\b/i.test(sql)) {
    throw new Error('Error code 13: database or disk is full');
  }
}

export async function newDatabaseFile(bytes?: Uint8Array): Promise<Database> {
  const sql = await (engine.loaded ??= initSqlJs());
  return new sql.Database(bytes);
}

/** Puts another database on the phone: an empty one, or the one in `bytes`. */
export async function replaceDatabaseFile(bytes?: Uint8Array): Promise<Database> {
  const file = await newDatabaseFile(bytes);
  sqlite.file?.close();
  sqlite.file = file;
  sqlite.beforeStatement = null;
  return sqlite.file;
}

class Connection {
  constructor(public file: Database) {}

  async execAsync(sql: string): Promise<void> {
    for (const statement of this.file.iterateStatements(sql)) {
      admit(statement.getSQL());
      while (statement.step());
    }
  }

  async getAllAsync(sql: string, params: SqlValue[] = []): Promise<object[]> {
    admit(sql);
    const statement = this.file.prepare(sql);
    try {
      statement.bind(params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  async getFirstAsync(sql: string, params?: SqlValue[]): Promise<object | null> {
    return (await this.getAllAsync(sql, params))[0] ?? null;
  }

  async runAsync(sql: string, params?: SqlValue[]): Promise<{ changes: number }> {
    await this.getAllAsync(sql, params);
    return { changes: this.file.getRowsModified() };
  }

  async closeAsync(): Promise<void> {}
}

let newest: Connection | undefined;

/** Moves the running app to another database, so that a benchmark can take turns between two. */
export function switchDatabaseFile(file: Database): void {
  sqlite.file = file;
  if (newest) newest.file = file;
}

export async function openDatabaseAsync(name: string, options?: object): Promise<Connection> {
  sqlite.opened.push({ name, ...options });
  newest = new Connection((sqlite.file ??= await newDatabaseFile()));
  return newest;
}
