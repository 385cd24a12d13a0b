import type { Database } from '@/lib/database';
import { groupBy } from '@/rules/lists';
import { fuelFindings, tripFindings, type Finding } from '@/rules/review/findings';
import { isOpen, reconcile, type ReviewedRecord, type ReviewItem } from '@/rules/review/items';
import { drivenSegments } from '@/rules/segments';
import { truckOf } from '@/rules/trucks';

import type { TruckQuarter } from './change';
import { purchasesInQuarter } from './purchases';
import { itemsOfRecords } from './reviewItems';
import { storedSettings } from './settings';
import { put, run } from './sql';
import { haulsInQuarter } from './trips';
import { allTrucks } from './trucks';

/** Brings one truck's review items and trip statuses for a quarter into line with its records. */
export async function recheck(db: Database, scope: TruckQuarter): Promise<void> {
  const { odometerUnit } = truckOf(scope, await allTrucks(db));
  const { receiptRequired } = await storedSettings(db);
  const trips = await haulsInQuarter(db, scope);
  const purchases = await purchasesInQuarter(db, scope.quarter, scope.truckId);
  const stored = await itemsOfRecords(
    db,
    [...trips, ...purchases].map((record) => record.id),
  );
  const itemsByRecord = groupBy(stored, (item) => item.recordId);

  const changed: ReviewItem[] = [];
  const review = (record: ReviewedRecord, findings: Finding[]): ReviewItem[] => {
    const before = itemsByRecord.get(record.recordId) ?? [];
    const after = reconcile(record, before, findings);
    changed.push(...after.filter((item) => !before.includes(item)));
    return after;
  };

  for (const haul of groupBy(trips, (trip) => trip.haulId).values()) {
    for (const trip of haul.filter((part) => part.status !== 'active')) {
      const items = review(
        { recordType: 'trip', recordId: trip.id },
        tripFindings(trip, haul, odometerUnit),
      );
      const status = items.some(isOpen) ? 'needs_review' : 'complete';
      if (status !== trip.status)
        await run(db, 'UPDATE trips SET status = ? WHERE id = ?', status, trip.id);
    }
  }

  const driven = new Set(
    trips
      .filter((trip) => trip.quarter === scope.quarter)
      .flatMap((trip) => drivenSegments(trip.segments).map((segment) => segment.jurisdiction)),
  );
  for (const purchase of purchases) {
    review(
      { recordType: 'fuel', recordId: purchase.id },
      fuelFindings(purchase, driven, receiptRequired),
    );
  }

  for (const { recordType, recordId, finding, ...item } of changed) {
    const owner = recordType === 'trip' ? 'tripId' : 'purchaseId';
    await put(db, 'reviewItems', { ...item, [owner]: recordId, finding: JSON.stringify(finding) });
  }
}
