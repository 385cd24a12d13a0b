import type { Database } from '@/lib/database';

import type { Change } from './change';

/** Removes everything but the entitlement. Foreign keys take each record's other rows with it. */
export async function eraseRecords(change: Change): Promise<void> {
  await change.db.execAsync(
    'DELETE FROM trips; DELETE FROM purchases; DELETE FROM trucks; DELETE FROM settings',
  );
  (['records', 'settings', 'live'] as const).forEach(change.announce);
}

/** Deleted rows stay readable in the file until it is rebuilt. It can't run inside a transaction. */
export const scrubFile = (db: Database): Promise<void> => db.execAsync('VACUUM');
