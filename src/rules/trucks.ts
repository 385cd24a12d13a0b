import type { DistanceUnit } from './amounts';
import type { Trip, Truck } from './records';

/** `Unit 112`, also when the driver typed the word. */
export const unitName = ({ unitNumber }: Pick<Truck, 'unitNumber'>): string =>
  /^unit\b/i.test(unitNumber) ? unitNumber : `Unit ${unitNumber}`;

/** `2021 Freightliner Cascadia`, or as much of that as is known. */
export const describeTruck = ({ year, make, model }: Truck): string =>
  [year, make, model].filter(Boolean).join(' ');

/** The truck that a record belongs to. Foreign keys see to it that there is one. */
export function truckOf(record: { truckId: string }, trucks: Truck[]): Truck {
  const truck = trucks.find(({ id }) => id === record.truckId);
  if (!truck) throw new Error('That truck no longer exists.');
  return truck;
}

/** The unit to total trips in: kilometers only when all of their trucks read them. */
export const sharedUnit = (trips: Trip[], trucks: Truck[]): DistanceUnit =>
  trips.length > 0 && trips.every((trip) => truckOf(trip, trucks).odometerUnit === 'km')
    ? 'km'
    : 'mi';
