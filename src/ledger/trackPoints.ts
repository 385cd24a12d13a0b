import type { Database } from '@/lib/database';
import type { Instant } from '@/rules/days';
import type { Jurisdiction } from '@/rules/jurisdictions';
import type { TrackPoint } from '@/rules/records';

import type { Change } from './change';
import { one, run } from './sql';

// Points are keyed by the trip's small `track` number: its id would be half of every row.
const TRACK = '(SELECT track FROM trips WHERE id = ?)';

type PointRow = [
  at: Instant,
  microLat: number,
  microLon: number,
  accuracyDm: number,
  jurisdiction: Jurisdiction,
];

export async function addPoints(
  { db }: Change,
  tripId: string,
  points: TrackPoint[],
): Promise<void> {
  const rows = points.map(({ at, lat, lon, accuracyM, jurisdiction }): PointRow => [
    at,
    Math.round(lat * 1e6),
    Math.round(lon * 1e6),
    Math.round(accuracyM * 10),
    jurisdiction,
  ]);
  await run(
    db,
    `INSERT INTO trackPoints
     SELECT ${TRACK}, value ->> 0, value ->> 1, value ->> 2, value ->> 3, nullif(value ->> 4, 'ZZ')
     FROM json_each(?)`,
    tripId,
    JSON.stringify(rows),
  );
}

export const relocatePoint = (
  { db }: Change,
  tripId: string,
  at: Instant,
  to: Jurisdiction,
): Promise<void> =>
  run(
    db,
    `UPDATE trackPoints SET jurisdiction = ? WHERE track = ${TRACK} AND at = ?`,
    to,
    tripId,
    at,
  );

/** A page of a trip's points, in time order. */
export async function pointsAfter(
  db: Database,
  tripId: string,
  after: Instant,
  limit: number,
): Promise<TrackPoint[]> {
  const page = await one<{ rows: string }>(
    db,
    `SELECT json_group_array(json_array(at, microLat, microLon, accuracyDm, coalesce(jurisdiction, 'ZZ'))) AS rows
     FROM (SELECT * FROM trackPoints WHERE track = ${TRACK} AND at > ? ORDER BY at LIMIT ?)`,
    tripId,
    after,
    limit,
  );
  return (JSON.parse(page?.rows ?? '[]') as PointRow[]).map((row) => ({
    at: row[0],
    lat: row[1] / 1e6,
    lon: row[2] / 1e6,
    accuracyM: row[3] / 10,
    jurisdiction: row[4],
  }));
}

export async function countPoints(db: Database, ...tripIds: string[]): Promise<number> {
  const row = await one<{ count: number }>(
    db,
    `SELECT count(*) AS count FROM trips JOIN trackPoints USING (track)
     WHERE id IN (SELECT value FROM json_each(?))`,
    JSON.stringify(tripIds),
  );
  return row?.count ?? 0;
}
