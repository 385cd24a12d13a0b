import { locate } from '../boundaries';
import { MINUTE, type Instant } from '../days';
import type { Gap, TrackPoint } from '../records';
import { milesBetween } from './distance';
import { hasMoved, type UsableFix } from './fixes';
import { gapAtEnd, gapInHop, gapInJump, silenceGap } from './gaps';

// An auditor wants a reading every 10 minutes, parked or not.
const PARKED_READING_EVERY = 5 * MINUTE;

/** Where counting has got to. */
export interface Tally {
  /** The newest fix that was believed. */
  last: TrackPoint;
  /** Where the last counted hop ended. The next is measured from here. */
  counted: TrackPoint;
  storedAt: Instant;
  /** The fix that ended a moving silence was thrown out. The next hop is flagged in its place. */
  owesGap?: boolean;
}

/** A point to store, with the miles that end there. A parked reading has none. */
export interface Hop {
  point: TrackPoint;
  miles: number;
  gap: Gap | null;
}

interface Counted {
  tally: Tally;
  hop: Hop | null;
}

export const pointOf = ({ at, lat, lon, accuracyM }: UsableFix): TrackPoint => ({
  at,
  lat,
  lon,
  accuracyM,
  jurisdiction: locate(lat, lon),
});

const arrive = (point: TrackPoint, miles: number, gap: Gap | null): Counted => ({
  tally: { last: point, counted: point, storedAt: point.at },
  hop: { point, miles, gap },
});

/** Counts from a fix with no miles behind it: the trip's first, or the far side of a jump. */
export function countFrom(tally: Tally | null, fix: UsableFix, startedAt: Instant): Counted {
  const point = pointOf(fix);
  return arrive(
    point,
    0,
    tally ? gapInJump(tally.last, point) : gapAtEnd('start', { at: startedAt }, point),
  );
}

/** Counts the hop to a fix that is believed. */
export function countTo({ last, counted, storedAt, owesGap }: Tally, fix: UsableFix): Counted {
  const point = pointOf(fix);
  if (owesGap || hasMoved(counted, fix)) {
    const miles = milesBetween(counted, point);
    return arrive(point, miles, (owesGap ? silenceGap : gapInHop)(last, point, miles));
  }
  const due = point.at - storedAt >= PARKED_READING_EVERY;
  return {
    tally: { last: point, counted, storedAt: due ? point.at : storedAt },
    hop: due ? { point, miles: 0, gap: null } : null,
  };
}
