import type { Database } from '@/lib/database';
import { firstDayOf, type Quarter } from '@/rules/quarters';
import type { Gap, Trip } from '@/rules/records';

import type { Change, TruckQuarter } from './change';
import { all, IN_QUARTER, put, run, type Value } from './sql';

type TripRow = Omit<Trip, 'segments' | 'gaps'> & { segments: string; gaps: string };

// Segments and gaps come along as JSON, which crosses to JavaScript faster than their own rows.
async function tripsWhere(db: Database, clause: string, ...values: Value[]): Promise<Trip[]> {
  const rows = await all<TripRow>(
    db,
    `SELECT id, truckId, haulId, startedAt, endedAt, timeZone, day, quarter, mode, status,
       startOdometer, endOdometer, origin, destination, route, notes,
       (SELECT json_group_array(json_object(
          'jurisdiction', jurisdiction, 'miles', miles, 'source', source, 'typedKm', typedKm,
          'measuredMiles', measuredMiles, 'enteredAt', enteredAt) ORDER BY position)
        FROM segments WHERE tripId = trips.id) AS segments,
       (SELECT json_group_array(json_object(
          'kind', kind, 'fromAt', fromAt, 'toAt', toAt, 'from', json(fromPlace), 'to', json(toPlace),
          'miles', miles, 'settled', json(iif(settled, 'true', 'false'))) ORDER BY toAt)
        FROM gaps WHERE tripId = trips.id) AS gaps
     FROM trips WHERE ${clause}`,
    ...values,
  );
  return rows.map((row) => ({
    ...row,
    segments: JSON.parse(row.segments),
    gaps: JSON.parse(row.gaps),
  }));
}

/** Newest first. */
export const tripsInQuarter = (
  db: Database,
  quarter: Quarter,
  truckId: string | null,
): Promise<Trip[]> =>
  tripsWhere(db, `${IN_QUARTER} ORDER BY day DESC, startedAt DESC, track DESC`, quarter, truckId);

/** A trip and any other parts that it was split into, in order. Empty when there is no such trip. */
export const haulOf = (db: Database, tripId: string): Promise<Trip[]> =>
  tripsWhere(db, 'haulId = (SELECT haulId FROM trips WHERE id = ?) ORDER BY startedAt', tripId);

export const tripById = async (db: Database, tripId: string): Promise<Trip | null> =>
  (await tripsWhere(db, 'id = ?', tripId))[0] ?? null;

/** A truck's trips in a quarter, with their parts in other quarters. */
export const haulsInQuarter = (db: Database, { quarter, truckId }: TruckQuarter): Promise<Trip[]> =>
  tripsWhere(
    db,
    'haulId IN (SELECT haulId FROM trips WHERE quarter = ? AND truckId = ?) ORDER BY startedAt',
    quarter,
    truckId,
  );

/** Each truck's last day of trips before the quarter. */
export const tripsJustBefore = (db: Database, quarter: Quarter): Promise<Trip[]> =>
  tripsWhere(
    db,
    `track IN (SELECT earlier.track FROM trucks CROSS JOIN trips AS earlier
               WHERE earlier.truckId = trucks.id
                 AND earlier.day = (SELECT max(day) FROM trips WHERE truckId = trucks.id AND day < ?))`,
    firstDayOf(quarter),
  );

export async function putSegments({ db }: Change, { id, segments }: Trip): Promise<void> {
  await run(db, 'DELETE FROM segments WHERE tripId = ?', id);
  await run(
    db,
    `INSERT INTO segments (tripId, position, jurisdiction, miles, source, typedKm, measuredMiles, enteredAt)
     SELECT ?, key, value ->> 'jurisdiction', value ->> 'miles', value ->> 'source',
       value ->> 'typedKm', value ->> 'measuredMiles', value ->> 'enteredAt'
     FROM json_each(?)`,
    id,
    JSON.stringify(segments),
  );
}

export async function putGaps({ db }: Change, tripId: string, gaps: Gap[]): Promise<void> {
  for (const { from, to, ...gap } of gaps) {
    const ends = { fromPlace: from && JSON.stringify(from), toPlace: to && JSON.stringify(to) };
    await put(db, 'gaps', { tripId, ...gap, ...ends }, 'tripId, toAt');
  }
}

// Called before a write, so that the truck and quarter that a trip is leaving are checked too.
async function recheckHaul(change: Change, tripId: string): Promise<void> {
  (await haulOf(change.db, tripId)).forEach(change.recheck);
}

export async function putTrip(change: Change, trip: Trip): Promise<void> {
  const { segments, gaps, ...row } = trip;
  await recheckHaul(change, trip.id);
  await put(change.db, 'trips', row);
  await putSegments(change, trip);
  await putGaps(change, trip.id, gaps);
  change.recheck(trip);
}

export async function removeTrip(change: Change, tripId: string): Promise<void> {
  await recheckHaul(change, tripId);
  await run(change.db, 'DELETE FROM trips WHERE id = ?', tripId);
}
