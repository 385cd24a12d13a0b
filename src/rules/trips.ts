import type { DistanceUnit, Hundredths, Tenths } from './amounts';
import { dayAt, formatDay, formatTime, type Instant } from './days';
import { formatOdometer } from './format';
import { sum } from './lists';
import { formatQuarter, nextQuarterStart, quarterOf } from './quarters';
import type { Trip } from './records';
import { Refusal } from './refusal';
import { totalDistance } from './segments';

export const tripsDistance = (trips: Trip[], unit: DistanceUnit = 'mi'): Hundredths =>
  sum(trips, (trip) => totalDistance(trip.segments, unit));

/** A trip's day and quarter follow from its start, in the zone that it started in. */
export function startingAt(
  startedAt: Instant,
  timeZone: string,
): Pick<Trip, 'startedAt' | 'timeZone' | 'day' | 'quarter'> {
  const day = dayAt(startedAt, timeZone);
  return { startedAt, timeZone, day, quarter: quarterOf(day) };
}

type TripStart = Pick<Trip, 'id' | 'truckId' | 'mode' | 'startedAt' | 'timeZone'>;

export const newTrip = ({ id, truckId, mode, startedAt, timeZone }: TripStart): Trip => ({
  id,
  truckId,
  haulId: id,
  mode,
  ...startingAt(startedAt, timeZone),
  endedAt: null,
  status: 'active',
  startOdometer: null,
  endOdometer: null,
  origin: '',
  destination: '',
  route: '',
  notes: '',
  segments: [],
  gaps: [],
});

/** The commit turns the status to `needs_review` if it finds anything. */
export const endTrip = (trip: Trip, endedAt: Instant): Trip => ({
  ...trip,
  endedAt,
  status: 'complete',
});

/** Ends a trip at its quarter's last midnight, and starts the part that goes on from there. */
export function splitAtQuarterEnd(trip: Trip, nextId: string): [Trip, Trip] {
  const midnight = nextQuarterStart(trip.startedAt, trip.timeZone);
  const began = `${formatDay(trip.day, 'year')} at ${formatTime(trip.startedAt, trip.timeZone)}`;
  const next: Trip = {
    ...trip,
    ...startingAt(midnight, trip.timeZone),
    id: nextId,
    startOdometer: null,
    notes: `Continues the ${formatQuarter(trip.quarter)} trip of ${began}, split at quarter-end.`,
    segments: [],
    gaps: [],
  };
  const notes =
    `${trip.notes}\nSplit at quarter-end. Continues in ${formatQuarter(next.quarter)}.`.trim();
  return [endTrip({ ...trip, endOdometer: null, notes }, midnight), next];
}

/** The parts of a split trip after one is edited. They share a truck, and only their outer odometers count. */
export function replacePart(haul: Trip[], edited: Trip): Trip[] {
  const parts = haul.map((part) => (part.id === edited.id ? edited : part));
  const [first, last] = [parts[0], parts[parts.length - 1]];
  if ((last.endOdometer ?? Infinity) < (first.startOdometer ?? 0)) {
    const [start, end] = [first.startOdometer, last.endOdometer].map(formatOdometer);
    throw new Refusal(`The trip's end odometer, ${end}, can't be less than its start, ${start}.`);
  }
  return parts.map((part) => ({
    ...part,
    truckId: edited.truckId,
    startOdometer: part === first ? part.startOdometer : null,
    endOdometer: part === last ? part.endOdometer : null,
  }));
}

export interface OdometerCheck {
  /** End less start. */
  odometer: Hundredths;
  recorded: Hundredths;
  /** Within 5% of the odometer's figure. */
  agrees: boolean;
}

/** Null until both readings are known. */
export function checkOdometer(
  start: Tenths | null,
  end: Tenths | null,
  recorded: Hundredths,
): OdometerCheck | null {
  if (start === null || end === null) return null;
  const odometer = (end - start) * 10;
  return { odometer, recorded, agrees: Math.abs(odometer - recorded) * 20 <= odometer };
}
