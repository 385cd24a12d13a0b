import { someEdgeNear } from './cells';
import { isOnGlobe } from './locate';
import { UNITS_PER_DEGREE } from './polyline';

const NEAR_METERS = 2000;
const METERS_PER_DEGREE = 111_195;
/** The same distance in units of latitude. */
const REACH = (NEAR_METERS / METERS_PER_DEGREE) * UNITS_PER_DEGREE;
const POLE = 90 * UNITS_PER_DEGREE;
const ANTIMERIDIAN = 180 * UNITS_PER_DEGREE;

/** The cut that parts the Aleutians at 180° has Alaska on both sides, so it is no line. */
const isSeam = (x1: number, x2: number): boolean => x1 === x2 && Math.abs(x1) === ANTIMERIDIAN;

/** Whether the edge from the origin to (dx, dy) comes within reach of (x, y). */
function isInReach(dx: number, dy: number, x: number, y: number): boolean {
  const along = (x * dx + y * dy) / (dx * dx + dy * dy);
  const nearest = along < 0 ? 0 : along > 1 ? 1 : along;
  const gapX = x - nearest * dx;
  const gapY = y - nearest * dy;
  return gapX * gapX + gapY * gapY <= REACH * REACH;
}

/** Over 2 km the ground is flat enough, once longitudes are shrunk by `xScale`. */
function hasLineInReach(x: number, y: number, xScale: number): boolean {
  const box = {
    west: Math.max(Math.floor(x - REACH / xScale), -ANTIMERIDIAN),
    south: Math.max(Math.floor(y - REACH), -POLE),
    east: Math.min(Math.ceil(x + REACH / xScale), ANTIMERIDIAN),
    north: Math.min(Math.ceil(y + REACH), POLE),
  };
  return someEdgeNear(
    box,
    (x1, y1, x2, y2) =>
      isInReach((x2 - x1) * xScale, y2 - y1, (x - x1) * xScale, y - y1) && !isSeam(x1, x2),
  );
}

/** Whether a point is within 2 km of any jurisdiction's line, its limit at sea included. */
export function isNearLine(lat: number, lon: number): boolean {
  if (!isOnGlobe(lat, lon)) return false;
  const x = lon * UNITS_PER_DEGREE;
  const y = lat * UNITS_PER_DEGREE;
  const xScale = Math.cos((lat * Math.PI) / 180);
  if (hasLineInReach(x, y, xScale)) return true;
  const reachesAround = Math.abs(x) + REACH / xScale > ANTIMERIDIAN;
  return reachesAround && hasLineInReach(x - Math.sign(x) * 2 * ANTIMERIDIAN, y, xScale);
}
