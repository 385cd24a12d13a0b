import type { Database } from '@/lib/database';
import type { Quarter } from '@/rules/quarters';
import type { QuarterRecords } from '@/rules/report/report';

import { purchasesInQuarter } from './purchases';
import { itemsInQuarter } from './reviewItems';
import { tripsInQuarter, tripsAround } from './trips';
import { allTrucks } from './trucks';

/** What the Dashboard and Reports are worked out from. It never reads a track point. */
export const quarterRecords = async (
  db: Database,
  quarter: Quarter,
  truckId: string | null,
): Promise<QuarterRecords> => ({
  quarter,
  truckId,
  trucks: await allTrucks(db),
  trips: await tripsInQuarter(db, quarter, truckId),
  purchases: await purchasesInQuarter(db, quarter, truckId),
  items: await itemsInQuarter(db, quarter, truckId),
  neighboringTrips: await tripsAround(db, quarter),
});
