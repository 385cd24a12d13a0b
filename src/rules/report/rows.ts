import type { Hundredths, Thousandths } from '../amounts';
import { reportedVolume } from '../fuel';
import type { Jurisdiction } from '../jurisdictions';
import { groupBy, sum } from '../lists';
import type { FuelPurchase, Trip } from '../records';
import { totalDistance } from '../segments';

export interface Totals {
  miles: Hundredths;
  km: Hundredths;
  gallons: Thousandths;
  liters: Thousandths;
}

export interface ReportRow extends Totals {
  jurisdiction: Jurisdiction;
}

/** One row for each jurisdiction with miles or fuel, sorted by code. */
export function jurisdictionRows(trips: Trip[], purchases: FuelPurchase[]): ReportRow[] {
  const driven = groupBy(
    trips.flatMap((trip) => trip.segments),
    (segment) => segment.jurisdiction,
  );
  const fueled = groupBy(purchases, (purchase) => purchase.jurisdiction);
  return [...new Set([...driven.keys(), ...fueled.keys()])]
    .sort()
    .map((jurisdiction) => {
      const segments = driven.get(jurisdiction) ?? [];
      const fuel = fueled.get(jurisdiction) ?? [];
      return {
        jurisdiction,
        miles: totalDistance(segments, 'mi'),
        km: totalDistance(segments, 'km'),
        gallons: reportedVolume(fuel, 'gal'),
        liters: reportedVolume(fuel, 'L'),
      };
    })
    .filter((row) => row.miles > 0 || row.gallons > 0);
}

export const totalsOf = (rows: ReportRow[]): Totals => ({
  miles: sum(rows, (row) => row.miles),
  km: sum(rows, (row) => row.km),
  gallons: sum(rows, (row) => row.gallons),
  liters: sum(rows, (row) => row.liters),
});
