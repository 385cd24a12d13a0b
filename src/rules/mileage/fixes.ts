import { HOUR, MINUTE, SECOND, type Instant } from '../days';
import type { Position } from '../records';
import { metersBetween, milesBetween } from './distance';

/** A position as the phone reports it. */
export interface Fix extends Position {
  at: Instant;
  accuracyM: number | null;
  speedMps: number | null;
}

export interface UsableFix extends Fix {
  accuracyM: number;
}

export type Sighting = Position & { at: Instant };

const WORST_ACCURACY_M = 50;
const TOP_SPEED_MPH = 90;
const CLOCK_ALLOWANCE = 5 * MINUTE;
const ROLLING_MPS = 3;
const SHORTEST_HOP_M = 10;
/** Farther than a parked phone's position wanders. */
export const DRIFT_M = 100;

export const isAccurate = ({ accuracyM }: Pick<Fix, 'accuracyM'>): boolean =>
  accuracyM !== null && accuracyM >= 0 && accuracyM <= WORST_ACCURACY_M;

// A receiver with no fix reports 0,0.
const isOnEarth = ({ lat, lon }: Position): boolean =>
  Number.isFinite(lat) &&
  Number.isFinite(lon) &&
  Math.abs(lat) <= 90 &&
  Math.abs(lon) <= 180 &&
  (lat !== 0 || lon !== 0);

/** A real position from this trip's time, however rough. */
export const isPlausible = (fix: Fix, startedAt: Instant, now: Instant): boolean =>
  isOnEarth(fix) && fix.at >= startedAt && fix.at <= now + CLOCK_ALLOWANCE;

export const isUsable = (fix: Fix): fix is UsableFix => isOnEarth(fix) && isAccurate(fix);

/** Whether a truck could get from one to the other. The hair's width lets exactly 90 mph pass. */
export const agree = (from: Sighting, to: Sighting): boolean =>
  milesBetween(from, to) <= (TOP_SPEED_MPH * (to.at - from.at)) / HOUR + 1e-9;

/** Tells driving from the drift of a parked phone, or a walk around the lot. */
export function hasMoved(from: Sighting, fix: UsableFix): boolean {
  const meters = metersBetween(from, fix);
  if (meters > DRIFT_M) return true;
  const reported = fix.speedMps !== null && fix.speedMps >= 0 ? fix.speedMps : null;
  const speed = reported ?? meters / ((fix.at - from.at) / SECOND);
  return speed >= ROLLING_MPS && meters > Math.max(fix.accuracyM, SHORTEST_HOP_M);
}

/** Ties are broken too, so that a batch gives the same miles in whatever order it arrives. */
export const inTimeOrder = (fixes: Fix[]): Fix[] =>
  fixes
    .filter((fix) => Number.isFinite(fix.at))
    .sort(
      (a, b) =>
        a.at - b.at || (a.accuracyM ?? 0) - (b.accuracyM ?? 0) || a.lat - b.lat || a.lon - b.lon,
    );
