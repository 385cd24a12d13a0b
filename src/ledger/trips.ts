import type { Database } from '@/lib/database';
import type { Jurisdiction } from '@/rules/jurisdictions';
import { firstDayOf, lastDayOf, type Quarter } from '@/rules/quarters';
import type { Gap, Trip } from '@/rules/records';

import type { Change, TruckQuarter } from './change';
import { all, fields, IN_QUARTER, one, put, putAll, records, run, type Value } from './sql';

const TRIP = `json_object(
  ${fields('id, truckId, haulId, startedAt, endedAt, timeZone, day, quarter, mode, status')},
  ${fields('startOdometer, endOdometer, origin, destination, route, notes')},
  'segments', json((
    SELECT json_group_array(json_object(
      ${fields('jurisdiction, miles, source, typedKm, measuredMiles, enteredAt')}) ORDER BY position)
    FROM segments WHERE tripId = trips.id)),
  'gaps', json((
    SELECT json_group_array(json_object(
      ${fields('kind, fromAt, toAt, miles')}, 'from', json(fromPlace), 'to', json(toPlace),
      'settled', json(iif(settled, 'true', 'false'))) ORDER BY toAt)
    FROM gaps WHERE tripId = trips.id)))`;

const tripsWhere = (db: Database, clause: string, ...values: Value[]): Promise<Trip[]> =>
  records(db, `SELECT ${TRIP} AS record FROM trips WHERE ${clause}`, ...values);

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

export const partsOfHaul = (db: Database, haulId: string): Promise<Trip[]> =>
  tripsWhere(db, 'haulId = ? ORDER BY startedAt', haulId);

/** Where a truck has miles in a quarter. */
export async function jurisdictionsDriven(
  db: Database,
  { quarter, truckId }: TruckQuarter,
): Promise<Set<Jurisdiction>> {
  const rows = await all<{ jurisdiction: Jurisdiction }>(
    db,
    `SELECT DISTINCT jurisdiction FROM trips JOIN segments ON tripId = trips.id
     WHERE quarter = ? AND truckId = ? AND miles > 0`,
    quarter,
    truckId,
  );
  return new Set(rows.map((row) => row.jurisdiction));
}

/** Each truck's trips on either side of a quarter, as far as its nearest odometer reading within 100 trips. */
export const tripsAround = (db: Database, quarter: Quarter): Promise<Trip[]> =>
  tripsWhere(
    db,
    `track IN (
       SELECT near.track FROM trucks CROSS JOIN trips AS near
       WHERE near.truckId = trucks.id AND near.day < ?1 AND near.day >= (
         SELECT max(day) FROM (SELECT day, startOdometer, endOdometer FROM trips
                               WHERE truckId = trucks.id AND day < ?1 ORDER BY day DESC LIMIT 100)
         WHERE coalesce(endOdometer, startOdometer) IS NOT NULL)
       UNION ALL
       SELECT near.track FROM trucks CROSS JOIN trips AS near
       WHERE near.truckId = trucks.id AND near.day > ?2 AND near.day <= (
         SELECT min(day) FROM (SELECT day, startOdometer FROM trips
                               WHERE truckId = trucks.id AND day > ?2 ORDER BY day LIMIT 100)
         WHERE startOdometer IS NOT NULL))`,
    firstDayOf(quarter),
    lastDayOf(quarter),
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

export function putGaps({ db }: Change, tripId: string, gaps: Gap[]): Promise<void> {
  const rows = gaps.map(({ from, to, ...gap }) => ({
    tripId,
    ...gap,
    fromPlace: from && JSON.stringify(from),
    toPlace: to && JSON.stringify(to),
  }));
  return putAll(db, 'gaps', rows, 'tripId, toAt');
}

type Filing = TruckQuarter & Pick<Trip, 'haulId'>;

// A trip's miles bear on its other parts, and on its truck's fuel.
function recheckAround(change: Change, trip: Filing): void {
  change.recheckHaul(trip.haulId);
  change.recheckFuel(trip);
}

// Called before a write, so that the truck and quarter that a trip is leaving are checked too.
async function recheckStored(change: Change, tripId: string): Promise<void> {
  const sql = 'SELECT haulId, truckId, quarter FROM trips WHERE id = ?';
  const stored = await one<Filing>(change.db, sql, tripId);
  if (stored) recheckAround(change, stored);
}

export async function putTrip(change: Change, trip: Trip): Promise<void> {
  const { segments, gaps, ...row } = trip;
  await recheckStored(change, trip.id);
  await put(change.db, 'trips', row);
  await putSegments(change, trip);
  await putGaps(change, trip.id, gaps);
  recheckAround(change, trip);
}

export async function removeTrip(change: Change, tripId: string): Promise<void> {
  await recheckStored(change, tripId);
  await run(change.db, 'DELETE FROM trips WHERE id = ?', tripId);
}
