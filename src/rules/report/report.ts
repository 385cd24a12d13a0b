import { divide, type Hundredths } from '../amounts';
import { isTruckFuel, TRUCK_FUELS } from '../fuel';
import type { Quarter } from '../quarters';
import type { FuelPurchase, Trip, Truck, TruckFuel } from '../records';
import type { ListedItem } from '../review/items';
import { truckOf } from '../trucks';
import { noticesOf, type Notice } from './notices';
import { jurisdictionRows, totalsOf, type ReportRow, type Totals } from './rows';

/** A quarter's records, for one truck or for all. */
export interface QuarterRecords {
  quarter: Quarter;
  /** Null for all trucks. */
  truckId: string | null;
  trucks: Truck[];
  trips: Trip[];
  purchases: FuelPurchase[];
  items: ListedItem[];
  /** Trips on either side of the quarter, to check odometers across its ends. */
  neighboringTrips: Trip[];
}

/** What the preview and every export are made from. Its records are those of one fuel type. */
export interface Report extends QuarterRecords {
  fuelType: TruckFuel;
  /** The types that the quarter holds. With more than one, each has its own report. */
  fuelTypes: TruckFuel[];
  rows: ReportRow[];
  totals: Totals;
  /** Null with no fuel. */
  mpg: Hundredths | null;
  kmPerLiter: Hundredths | null;
  notices: Notice[];
}

const economy = (distance: number, volume: number): Hundredths | null =>
  volume === 0 ? null : divide(distance * 1000, volume);

export function buildReport(all: QuarterRecords, wanted?: TruckFuel): Report {
  // Miles, reefer fuel and DEF are filed under their truck's type.
  const typeOf = (record: Trip | FuelPurchase): TruckFuel =>
    'fuelType' in record && isTruckFuel(record.fuelType)
      ? record.fuelType
      : truckOf(record, all.trucks).fuelType;

  const present = new Set([...all.trips, ...all.purchases].map(typeOf));
  const fuelTypes = TRUCK_FUELS.filter((type) => present.has(type));
  const fuelType = wanted && present.has(wanted) ? wanted : (fuelTypes[0] ?? 'diesel');

  const trips = all.trips.filter((trip) => typeOf(trip) === fuelType);
  const purchases = all.purchases.filter((purchase) => typeOf(purchase) === fuelType);
  const recordIds = new Set([...trips, ...purchases].map((record) => record.id));
  const truckIds = new Set([...trips, ...purchases].map((record) => record.truckId));
  const records: QuarterRecords = {
    ...all,
    trips,
    purchases,
    trucks: all.trucks.filter((truck) => truckIds.has(truck.id) || truck.id === all.truckId),
    items: all.items.filter((item) => recordIds.has(item.recordId)),
  };

  const rows = jurisdictionRows(trips, purchases);
  const totals = totalsOf(rows);
  const mpg = economy(totals.miles, totals.gallons);
  const kmPerLiter = economy(totals.km, totals.liters);
  const figures = { ...records, fuelType, fuelTypes, rows, totals, mpg, kmPerLiter };
  return { ...figures, notices: noticesOf(figures) };
}
