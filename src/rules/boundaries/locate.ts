import { UNKNOWN } from '../jurisdictions';
import type { Jurisdiction } from '../jurisdictions';
import { regionAt } from './cells';
import { REGION_CODES } from './lines';
import { UNITS_PER_DEGREE } from './polyline';

/** False for NaN too. */
export const isOnGlobe = (lat: number, lon: number): boolean =>
  lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180;

/** The jurisdiction at a point, or `UNKNOWN`. A point on a line goes to its east or north side. */
export function locate(lat: number, lon: number): Jurisdiction {
  if (!isOnGlobe(lat, lon)) return UNKNOWN;
  const x = (lon === 180 ? -180 : lon) * UNITS_PER_DEGREE;
  return REGION_CODES[regionAt(x, lat * UNITS_PER_DEGREE)];
}
