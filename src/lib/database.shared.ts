import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export type Database = Pick<
  SQLiteDatabase,
  'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync'
>;

const NAME = 'quartermile.db';

/** The journal is empty unless a commit was cut short; then a repair needs it too. */
export const DATABASE_FILES = [NAME, `${NAME}-journal`];
export const DATABASE_MIME_TYPE = 'application/octet-stream';

// Unlike WAL, a rollback journal leaves every commit in the one file that is shared or backed up.
const SETTINGS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = TRUNCATE;
  PRAGMA synchronous = FULL;
`;

export async function connect(): Promise<Database> {
  // The cached connection is dead once Android recreates the screen under a live service.
  const database = await openDatabaseAsync(NAME, { useNewConnection: true });
  try {
    await database.execAsync(SETTINGS);
    return database;
  } catch (error) {
    await database.closeAsync().catch(() => {});
    throw error;
  }
}
