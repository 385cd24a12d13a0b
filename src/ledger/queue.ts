import pLimit from 'p-limit';

import { openDatabase, type Database } from '@/lib/database';

import { migrate } from './migrations';

let connection: Database | null = null;
let ready = false;
const inTurn = pLimit(1);

// A failure is not remembered, so the next piece of work tries again.
async function database(): Promise<Database> {
  connection ??= await openDatabase();
  if (!ready) {
    await migrate(connection);
    await connection.execAsync('PRAGMA foreign_keys = ON');
    ready = true;
  }
  return connection;
}

/**
 * Runs `query(db, ...args)` in its turn. All database work queues here, because a transaction
 * takes in any query that runs on its connection meanwhile.
 */
export function queued<Args extends unknown[], T>(
  query: (db: Database, ...args: Args) => Promise<T>,
  ...args: Args
): Promise<T> {
  return inTurn(async () => query(await database(), ...args));
}
