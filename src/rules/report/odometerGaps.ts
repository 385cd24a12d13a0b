import { milesIn, type Hundredths, type Tenths } from '../amounts';
import { groupBy } from '../lists';
import type { Trip, Truck } from '../records';
import { totalDistance } from '../segments';

interface Reading {
  trip: Trip;
  odometer: Tenths;
}

/** Distance that the odometer shows between two trips and no trip accounts for. All in the truck's unit. */
export interface OdometerGap {
  truck: Truck;
  from: Reading;
  to: Reading;
  /** What trips with no readings of their own recorded between the two. */
  recorded: Hundredths;
  /** Negative when the trips overlap. */
  distance: Hundredths;
}

// GPS and an odometer never agree exactly, so trips with no readings widen the allowance.
const SLACK_ON_RECORDED = 0.02;

// Manual trips are often typed in at night, so within a day the odometer knows the order best.
function inDrivingOrder(trips: Trip[]): Trip[] {
  const byTime = [...trips].sort((a, b) => a.startedAt - b.startedAt);
  return [...groupBy(byTime, (trip) => trip.day).values()].flatMap((day) =>
    day.every((trip) => trip.startOdometer !== null)
      ? day.sort((a, b) => Number(a.startOdometer) - Number(b.startOdometer))
      : day,
  );
}

/** Compares each start reading with the reading before it. */
export function odometerGaps(truck: Truck, trips: Trip[]): OdometerGap[] {
  const oneMile = milesIn(truck.odometerUnit, 100);
  const gaps: OdometerGap[] = [];
  let from: Reading | null = null;
  let recorded = 0;

  for (const trip of inDrivingOrder(trips)) {
    if (trip.startOdometer !== null) {
      const to = { trip, odometer: trip.startOdometer };
      const distance: number = from ? (to.odometer - from.odometer) * 10 - recorded : 0;
      if (from && Math.abs(distance) > oneMile + recorded * SLACK_ON_RECORDED)
        gaps.push({ truck, from, to, recorded, distance });
      [from, recorded] = [to, 0];
    }
    recorded += totalDistance(trip.segments, truck.odometerUnit);
    if (trip.endOdometer !== null) [from, recorded] = [{ trip, odometer: trip.endOdometer }, 0];
  }
  return gaps;
}
