import type { Hundredths } from './amounts';
import { hasReceipt } from './fuel';
import type { QuarterRecords } from './report/report';
import { isOpen } from './review/items';
import { tripsDistance } from './trips';

export interface Readiness {
  trips: number;
  tripInProgress: boolean;
  miles: Hundredths;
  fuelStops: number;
  missingReceipts: number;
  openItems: number;
  readyRecords: number;
  records: number;
  /** Rounded down, so that 100 means every record. */
  percent: number;
  /** There are records, and nothing is open or still running. */
  ready: boolean;
}

export function readinessOf({
  trips,
  purchases,
  items,
}: Pick<QuarterRecords, 'trips' | 'purchases' | 'items'>): Readiness {
  const receipts = purchases.filter(hasReceipt).length;
  const readyRecords = trips.filter((trip) => trip.status === 'complete').length + receipts;
  const records = trips.length + purchases.length;
  const openItems = items.filter(isOpen).length;
  const tripInProgress = trips.some((trip) => trip.status === 'active');
  return {
    trips: trips.length,
    tripInProgress,
    miles: tripsDistance(trips),
    fuelStops: purchases.length,
    missingReceipts: purchases.length - receipts,
    openItems,
    readyRecords,
    records,
    percent: records === 0 ? 100 : Math.floor((100 * readyRecords) / records),
    ready: records > 0 && openItems === 0 && !tripInProgress,
  };
}
