// The last step of a commit: brings review items into line with the records that it touched.
import type { Database } from '@/lib/database';
import { groupBy } from '@/rules/lists';
import { fuelFindings, tripFindings, type Finding, type Reason } from '@/rules/review/findings';
import { isOpen, reconcile, type ReviewItem } from '@/rules/review/items';
import { truckOf } from '@/rules/trucks';

import type { TruckQuarter } from './change';
import { purchasesInQuarter } from './purchases';
import { itemsOfRecords } from './reviewItems';
import { storedSettings } from './settings';
import { putAll, run, type NewRow } from './sql';
import { jurisdictionsDriven, partsOfHaul } from './trips';
import { allTrucks } from './trucks';

const rowOf = (
  { recordType, recordId, finding, ...item }: ReviewItem,
  { quarter, truckId }: TruckQuarter,
): NewRow => ({
  ...item,
  [recordType === 'trip' ? 'tripId' : 'purchaseId']: recordId,
  quarter,
  truckId,
  finding: JSON.stringify(finding),
});

/** Stores the items that change, and gives the records that are left with an open one. */
async function review<Reviewed extends TruckQuarter & { id: string }>(
  db: Database,
  recordType: ReviewItem['recordType'],
  records: Reviewed[],
  findingsOf: (record: Reviewed) => Finding[],
  waived?: Reason,
): Promise<Reviewed[]> {
  const ids = records.map((record) => record.id);
  const stored = groupBy(await itemsOfRecords(db, ids), (item) => item.recordId);
  const changed: NewRow[] = [];
  const open: Reviewed[] = [];
  for (const record of records) {
    const before = stored.get(record.id) ?? [];
    const after = reconcile(
      { recordType, recordId: record.id },
      before,
      findingsOf(record),
      waived,
    );
    for (const item of after) if (!before.includes(item)) changed.push(rowOf(item, record));
    if (after.some(isOpen)) open.push(record);
  }
  await putAll(db, 'reviewItems', changed);
  return open;
}

export async function recheckHaul(db: Database, haulId: string): Promise<void> {
  const haul = await partsOfHaul(db, haulId);
  const ended = haul.filter((part) => part.status !== 'active');
  if (ended.length === 0) return;
  const trucks = await allTrucks(db);
  const open = await review(db, 'trip', ended, (trip) =>
    tripFindings(trip, haul, truckOf(trip, trucks).odometerUnit),
  );
  for (const trip of ended) {
    const status = open.includes(trip) ? 'needs_review' : 'complete';
    if (status !== trip.status)
      await run(db, 'UPDATE trips SET status = ? WHERE id = ?', status, trip.id);
  }
}

export async function recheckFuel(db: Database, scope: TruckQuarter): Promise<void> {
  const purchases = await purchasesInQuarter(db, scope.quarter, scope.truckId);
  if (purchases.length === 0) return;
  const driven = await jurisdictionsDriven(db, scope);
  const { receiptRequired } = await storedSettings(db);
  const waived = receiptRequired ? undefined : 'missing_receipt';
  await review(db, 'fuel', purchases, (purchase) => fuelFindings(purchase, driven), waived);
}
