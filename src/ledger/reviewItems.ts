import type { Database } from '@/lib/database';
import type { Quarter } from '@/rules/quarters';
import type { ListedItem, ReviewItem } from '@/rules/review/items';

import type { Change, TruckQuarter } from './change';
import { all, IN_QUARTER, one, run, type Value } from './sql';

const COLUMNS = 'reviewItems.id, recordType, recordId, reason, state, note, finding';

const LISTED = `(
  SELECT ${COLUMNS}, trips.truckId, unitNumber, day, trips.quarter, NULL AS vendor
  FROM trips JOIN reviewItems ON tripId = trips.id JOIN trucks ON trucks.id = trips.truckId
  UNION ALL
  SELECT ${COLUMNS}, fuel.truckId, unitNumber, date, fuel.quarter, vendor
  FROM purchases AS fuel JOIN reviewItems ON purchaseId = fuel.id JOIN trucks ON trucks.id = fuel.truckId
)`;

async function items<Item extends ReviewItem>(
  db: Database,
  sql: string,
  ...values: Value[]
): Promise<Item[]> {
  const rows = await all<Item & { finding: string }>(db, sql, ...values);
  return rows.map((row) => ({ ...row, finding: JSON.parse(row.finding) }));
}

/** In every state, newest first. */
export const itemsInQuarter = (
  db: Database,
  quarter: Quarter,
  truckId: string | null,
): Promise<ListedItem[]> =>
  items(db, `SELECT * FROM ${LISTED} WHERE ${IN_QUARTER} ORDER BY day DESC, id`, quarter, truckId);

/** What a record's own screen shows: its open and dismissed items. */
export async function standingItems(
  db: Database,
  record: TruckQuarter & { id: string },
): Promise<ListedItem[]> {
  const listed = await itemsInQuarter(db, record.quarter, record.truckId);
  return listed.filter((item) => item.recordId === record.id && item.state !== 'resolved');
}

export const itemsOfRecords = (db: Database, recordIds: string[]): Promise<ReviewItem[]> =>
  items(
    db,
    `SELECT ${COLUMNS} FROM reviewItems
     WHERE tripId IN (SELECT value FROM json_each(?1)) OR purchaseId IN (SELECT value FROM json_each(?1))`,
    JSON.stringify(recordIds),
  );

export interface OpenCount {
  quarter: Quarter;
  count: number;
}

/** Only the quarters that have any, newest first. */
export const openItemCounts = (db: Database, truckId: string | null): Promise<OpenCount[]> =>
  all<OpenCount>(
    db,
    `SELECT quarter, count(*) AS count FROM reviewItems
     WHERE state = 'open' AND (?1 IS NULL OR truckId = ?1) GROUP BY quarter ORDER BY quarter DESC`,
    truckId,
  );

/** A null note keeps the one that is there. A resolved item stays resolved. */
export async function setItemState(
  change: Change,
  id: string,
  state: 'open' | 'dismissed',
  note: string | null,
): Promise<void> {
  const { db } = change;
  await run(
    db,
    `UPDATE reviewItems SET state = ?, note = coalesce(?, note) WHERE id = ? AND state <> 'resolved'`,
    state,
    note,
    id,
  );
  // A trip's status follows its items.
  const trip = await one<{ haulId: string }>(
    db,
    'SELECT haulId FROM trips WHERE id = (SELECT tripId FROM reviewItems WHERE id = ?)',
    id,
  );
  if (trip) change.recheckHaul(trip.haulId);
  change.announce('records');
}
