import { milesIn, type Hundredths, type Tenths } from '../amounts';
import type { Day } from '../days';
import { groupBy } from '../lists';
import type { Trip, Truck } from '../records';
import { totalDistance } from '../segments';
import { checkOdometer } from '../trips';

/** Distance that the odometer shows between two trips and no trip accounts for. */
export interface OdometerGap {
  truck: Truck;
  /** Negative when the trips overlap. In the truck's unit. */
  distance: Hundredths;
  startOdometer: Tenths;
  endOdometer: Tenths;
  /** The day of the trip before the gap. */
  fromDay: Day;
  nextTrip: Trip;
}

// Manual trips are often typed in at night, so within a day the odometer knows the order best.
function inDrivingOrder(trips: Trip[]): Trip[] {
  const byTime = [...trips].sort((a, b) => a.startedAt - b.startedAt);
  return [...groupBy(byTime, (trip) => trip.day).values()].flatMap((day) =>
    day.every((trip) => trip.startOdometer !== null)
      ? day.sort((a, b) => Number(a.startOdometer) - Number(b.startOdometer))
      : day,
  );
}

/** Compares each start reading with the last end reading, less any trips between that have none. */
export function odometerGaps(truck: Truck, trips: Trip[]): OdometerGap[] {
  const oneMile = milesIn(truck.odometerUnit, 100);
  const gaps: OdometerGap[] = [];
  let last: { trip: Trip; reading: Tenths } | null = null;
  let recordedSince = 0;

  for (const trip of inDrivingOrder(trips)) {
    const { startOdometer, endOdometer } = trip;
    if (startOdometer !== null) {
      const check = last && checkOdometer(last.reading, startOdometer, recordedSince);
      if (last && check && !check.agrees && Math.abs(check.odometer - recordedSince) > oneMile) {
        gaps.push({
          truck,
          distance: check.odometer - recordedSince,
          startOdometer: last.reading + Math.round(recordedSince / 10),
          endOdometer: startOdometer,
          fromDay: last.trip.day,
          nextTrip: trip,
        });
      }
      last = { trip, reading: startOdometer };
      recordedSince = 0;
    }
    recordedSince += totalDistance(trip.segments, truck.odometerUnit);
    if (last) last = { trip, reading: last.reading };
    if (endOdometer !== null) {
      last = { trip, reading: endOdometer };
      recordedSince = 0;
    }
  }
  return gaps;
}
