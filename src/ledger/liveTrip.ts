import type { Database } from '@/lib/database';
import type { Instant } from '@/rules/days';
import type { Tracking } from '@/rules/mileage/step';
import type { Trip } from '@/rules/records';

import type { Change } from './change';
import { one, put, run } from './sql';
import { haulOf } from './trips';

/** The trip being tracked: all that the background task needs to carry on after a kill. */
export interface LiveTrip {
  trip: Trip;
  /** Its parts in past quarters, if it has run over a quarter-end. */
  earlierParts: Trip[];
  tracking: Tracking;
  /** The midnight that ends its quarter. */
  splitsAt: Instant;
  /** The time of the last hop that was put up for border confirmation. */
  borderCheckAt: Instant;
}

type LiveRow = Pick<LiveTrip, 'splitsAt' | 'borderCheckAt'> & { tripId: string; tracking: string };

export async function liveTrip(db: Database): Promise<LiveTrip | null> {
  const row = await one<LiveRow>(db, 'SELECT * FROM liveTrip');
  if (!row) return null;
  const { tripId, tracking, ...times } = row;
  const haul = await haulOf(db, tripId);
  return {
    ...times,
    trip: haul[haul.length - 1],
    earlierParts: haul.slice(0, -1),
    tracking: JSON.parse(tracking),
  };
}

export async function putLiveTrip(
  change: Change,
  { trip, tracking, splitsAt, borderCheckAt }: LiveTrip,
): Promise<void> {
  await put(
    change.db,
    'liveTrip',
    { tripId: trip.id, tracking: JSON.stringify(tracking), splitsAt, borderCheckAt },
    'tripId',
  );
  change.announce('live');
}

export async function clearLiveTrip(change: Change): Promise<void> {
  await run(change.db, 'DELETE FROM liveTrip');
  change.announce('live');
}
