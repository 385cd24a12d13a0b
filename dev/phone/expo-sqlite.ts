// Real SQLite, in memory, behind the calls that the app makes to expo-sqlite.
import initSqlJs, { type Database, type SqlValue } from 'sql.js';

export const defaultDatabaseDirectory = '/documents/SQLite';

export const sqlite = {
  /** Outlives connections, as a file on disk would. */
  file: null as Database | null,
  /** Sees each statement first, and fails it by throwing. */
  beforeStatement: null as ((sql: string) => void) | null,
};

/** Puts another database on the phone: an empty one, or the one in `bytes`. */
export async function replaceDatabaseFile(bytes?: Uint8Array): Promise<Database> {
  const engine = await initSqlJs();
  sqlite.file?.close();
  sqlite.file = new engine.Database(bytes);
  sqlite.beforeStatement = null;
  return sqlite.file;
}

class Connection {
  constructor(private readonly file: Database) {}

  async execAsync(sql: string): Promise<void> {
    for (const statement of this.file.iterateStatements(sql)) {
      sqlite.beforeStatement?.(statement.getSQL());
      while (statement.step());
    }
  }

  async getAllAsync(sql: string, params: SqlValue[] = []): Promise<object[]> {
    sqlite.beforeStatement?.(sql);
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

export const openDatabaseAsync = async (): Promise<Connection> =>
  new Connection(sqlite.file ?? (await replaceDatabaseFile()));
