import type { Position } from '../records';

export const METERS_PER_MILE = 1609.344;
const EARTH_DIAMETER_M = 2 * 6_371_008.8;
const RADIANS = Math.PI / 180;

/** The haversine distance. */
export function metersBetween(a: Position, b: Position): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lon - a.lon) * RADIANS) / 2);
  const chord = north * north + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east * east;
  return EARTH_DIAMETER_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export const milesBetween = (a: Position, b: Position): number =>
  metersBetween(a, b) / METERS_PER_MILE;
