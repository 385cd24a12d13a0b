// The tables in the supporting records. docs/exports.md describes each column.
import { toHundredths } from '../amounts';
import { formatTimestamp } from '../days';
import { plainAmount } from '../format';
import { currencyOf, reportedVolume } from '../fuel';
import { groupBy } from '../lists';
import type { Place, TrackPoint } from '../records';
import { describeItem } from '../review/words';
import { totalDistance } from '../segments';
import { truckOf } from '../trucks';
import type { Cell } from './csv';
import type { Report } from './report';
import { jurisdictionRows } from './rows';

const optional = (amount: number | null, places: number): Cell =>
  amount === null ? null : plainAmount(amount, places);

/** A head row, then a row for each record. */
const table = <T>(records: T[], columns: Record<string, (record: T) => Cell>): Cell[][] => [
  Object.keys(columns),
  ...records.map((record) => Object.values(columns).map((cell) => cell(record))),
];

const positionOf = (place: Place | null): Cell =>
  place && `${place.lat.toFixed(5)} ${place.lon.toFixed(5)}`;

/** Every table but the GPS readings, by file name. `receipts` maps a purchase's id to its file. */
export function supportingTables(
  report: Report,
  receipts: Map<string, string>,
): Record<string, Cell[][]> {
  const trips = [...report.trips].reverse();
  const purchases = [...report.purchases].reverse();
  const unit = (record: { truckId: string }): string => truckOf(record, report.trucks).unitNumber;
  const odometerUnit = (record: { truckId: string }): string =>
    truckOf(record, report.trucks).odometerUnit;

  const segments = trips.flatMap((trip) => trip.segments.map((segment) => ({ ...segment, trip })));
  const gaps = trips.flatMap((trip) => trip.gaps.map((gap) => ({ ...gap, trip })));
  const months = report.trucks.flatMap(({ id: truckId }) => {
    const own = (record: { truckId: string }): boolean => record.truckId === truckId;
    const driven = groupBy(trips.filter(own), (trip) => trip.day.slice(0, 7));
    const fueled = groupBy(purchases.filter(own), (purchase) => purchase.date.slice(0, 7));
    return [...new Set([...driven.keys(), ...fueled.keys()])].sort().flatMap((month) =>
      jurisdictionRows(driven.get(month) ?? [], fueled.get(month) ?? []).map((row) => ({
        ...row,
        month,
        truckId,
      })),
    );
  });

  return {
    'trips.csv': table(trips, {
      trip_id: (trip) => trip.id,
      unit_number: unit,
      vin: (trip) => truckOf(trip, report.trucks).vin,
      started: (trip) => formatTimestamp(trip.startedAt, trip.timeZone),
      ended: (trip) => trip.endedAt && formatTimestamp(trip.endedAt, trip.timeZone),
      origin: (trip) => trip.origin,
      destination: (trip) => trip.destination,
      route: (trip) => trip.route,
      start_odometer: (trip) => optional(trip.startOdometer, 1),
      end_odometer: (trip) => optional(trip.endOdometer, 1),
      odometer_unit: odometerUnit,
      miles: (trip) => plainAmount(totalDistance(trip.segments), 2),
      mode: (trip) => trip.mode,
      status: (trip) => (trip.status === 'active' ? 'in progress' : trip.status.replace('_', ' ')),
      split_from: (trip) => (trip.haulId === trip.id ? null : trip.haulId),
      notes: (trip) => trip.notes,
    }),
    'trip-miles.csv': table(segments, {
      trip_id: ({ trip }) => trip.id,
      unit_number: ({ trip }) => unit(trip),
      date: ({ trip }) => trip.day,
      jurisdiction: (segment) => segment.jurisdiction,
      miles: (segment) => plainAmount(segment.miles, 2),
      measured_miles: ({ measuredMiles }) =>
        optional(measuredMiles && toHundredths(measuredMiles), 2),
      typed_km: (segment) => optional(segment.typedKm, 2),
      source: (segment) => segment.source,
    }),
    'gps-gaps.csv': table(gaps, {
      trip_id: ({ trip }) => trip.id,
      unit_number: ({ trip }) => unit(trip),
      kind: (gap) => gap.kind,
      from_time: (gap) => formatTimestamp(gap.fromAt, gap.trip.timeZone),
      from_position: (gap) => positionOf(gap.from),
      from_jurisdiction: (gap) => gap.from && gap.from.jurisdiction,
      to_time: (gap) => formatTimestamp(gap.toAt, gap.trip.timeZone),
      to_position: (gap) => positionOf(gap.to),
      to_jurisdiction: (gap) => gap.to && gap.to.jurisdiction,
      straight_line_miles: (gap) => plainAmount(gap.miles, 2),
      settled: (gap) => (gap.settled ? 'yes' : 'no'),
    }),
    'fuel.csv': table(purchases, {
      purchase_id: (purchase) => purchase.id,
      unit_number: unit,
      date: (purchase) => purchase.date,
      jurisdiction: (purchase) => purchase.jurisdiction,
      vendor: (purchase) => purchase.vendor,
      seller_address: (purchase) => purchase.sellerAddress,
      fuel_type: (purchase) => purchase.fuelType,
      quantity: (purchase) => plainAmount(purchase.quantity, 3),
      quantity_unit: (purchase) => purchase.unit,
      gallons: (purchase) => plainAmount(purchase.gallons, 3),
      reported_gallons: (purchase) => plainAmount(reportedVolume([purchase]), 3),
      price_per_gallon: (purchase) => plainAmount(purchase.pricePerGallon, 3),
      total_cost: (purchase) => plainAmount(purchase.totalCost, 2),
      currency: (purchase) => currencyOf(purchase.jurisdiction),
      odometer: (purchase) => optional(purchase.odometer, 1),
      odometer_unit: odometerUnit,
      receipt_file: (purchase) => receipts.get(purchase.id) ?? null,
    }),
    'monthly-totals.csv': table(months, {
      month: (row) => row.month,
      unit_number: unit,
      jurisdiction: (row) => row.jurisdiction,
      miles: (row) => plainAmount(row.miles, 2),
      gallons: (row) => plainAmount(row.gallons, 3),
    }),
    'review-items.csv': table([...report.items].reverse(), {
      record_type: (item) => item.recordType,
      record_id: (item) => item.recordId,
      unit_number: unit,
      date: (item) => item.day,
      reason: (item) => item.reason,
      detail: describeItem,
      state: (item) => item.state,
      note: (item) => item.note,
    }),
  };
}

export const READING_HEADS = [
  'time_utc',
  'latitude',
  'longitude',
  'accuracy_m',
  'jurisdiction',
  'unit_number',
  'trip_id',
];

export const readingRows = (points: TrackPoint[], unitNumber: string, tripId: string): Cell[][] =>
  points.map(({ at, lat, lon, accuracyM, jurisdiction }) => [
    new Date(at).toISOString(),
    lat.toFixed(5),
    lon.toFixed(5),
    accuracyM,
    jurisdiction,
    unitNumber,
    tripId,
  ]);
