// Decides which fixes to believe. tally.ts turns those into miles.
import { MINUTE, SECOND, type Instant } from '../days';
import { metersBetween } from './distance';
import { agree, DRIFT_M, inTimeOrder, isUsable, type Fix, type UsableFix } from './fixes';
import { isMovingSilence } from './gaps';
import { countFrom, countTo, type Hop, type Tally } from './tally';

const RIVALS_WIN_AFTER = 60 * SECOND;
const SIGNAL_LOST_AFTER = 2 * MINUTE;
const CLOCK_SLACK = 10 * SECOND;

/** All that a live trip must remember. It is plain data, stored with each batch. */
export interface Tracking {
  startedAt: Instant;
  /** Null until the first fix stands. */
  tally: Tally | null;
  /** A doubtful fix, which waits for the next one to agree with it. */
  held: UsableFix | null;
  /** Fixes refused for speed that agree with each other: the old point may be the bad one. */
  rivals: UsableFix[];
}

export interface Step {
  tracking: Tracking;
  hops: Hop[];
}

export const startTracking = (startedAt: Instant): Tracking => ({
  startedAt,
  tally: null,
  held: null,
  rivals: [],
});

const wait = (tracking: Tracking): Step => ({ tracking, hops: [] });

function believe(
  { startedAt, tally }: Tracking,
  fixes: UsableFix[],
  { jumped = false } = {},
): Step {
  const hops: Hop[] = [];
  for (const fix of fixes) {
    const counted =
      tally && !(jumped && fix === fixes[0])
        ? countTo(tally, fix)
        : countFrom(tally, fix, startedAt);
    tally = counted.tally;
    if (counted.hop) hops.push(counted.hop);
  }
  return { tracking: { startedAt, tally, held: null, rivals: [] }, hops };
}

function refuseForSpeed(tracking: Tracking, fix: UsableFix): Step {
  const newest = tracking.rivals[tracking.rivals.length - 1];
  if (newest && fix.at <= newest.at) return wait(tracking);
  const rivals = newest && agree(newest, fix) ? [...tracking.rivals, fix] : [fix];
  return fix.at - rivals[0].at >= RIVALS_WIN_AFTER
    ? believe(tracking, rivals, { jumped: true })
    : wait({ ...tracking, rivals });
}

const isAheadOfClock = (fix: Fix, now: Instant): boolean => fix.at > now + CLOCK_SLACK;

// A receiver's first word after losing the sky is as doubtful as its first of the trip.
const isBackFromSilence = ({ last }: Tally, fix: Fix): boolean =>
  fix.at - last.at > SIGNAL_LOST_AFTER && metersBetween(last, fix) > DRIFT_M;

function weigh(tracking: Tracking, fix: UsableFix, now: Instant): Step {
  const { tally } = tracking;
  if (tally && !agree(tally.last, fix)) return refuseForSpeed(tracking, fix);
  const doubtful = !tally || isBackFromSilence(tally, fix) || isAheadOfClock(fix, now);
  return doubtful ? wait({ ...tracking, held: fix }) : believe(tracking, [fix]);
}

function weighAgainstHeld(tracking: Tracking, held: UsableFix, fix: UsableFix, now: Instant): Step {
  const { tally } = tracking;
  const dropped = { ...tracking, held: null };
  // A fix dated in the future must not block the true ones that come after it.
  if (fix.at <= held.at)
    return isAheadOfClock(held, now) ? weigh(dropped, fix, now) : wait(tracking);

  if (!agree(held, fix) && (!tally || agree(tally.last, fix))) {
    const owing = tally && {
      ...tally,
      owesGap: tally.owesGap || isMovingSilence(tally.last, held),
    };
    return weigh({ ...dropped, tally: owing }, fix, now);
  }

  const first = believe(tracking, [held]);
  const second = weigh(first.tracking, fix, now);
  return { tracking: second.tracking, hops: [...first.hops, ...second.hops] };
}

/** Takes one fix. Taking the same fix again changes nothing. */
export function step(tracking: Tracking, fix: Fix, now: Instant): Step {
  if (!isUsable(fix, tracking.startedAt, now)) return wait(tracking);
  if (tracking.tally && fix.at <= tracking.tally.last.at) return wait(tracking);
  return tracking.held
    ? weighAgainstHeld(tracking, tracking.held, fix, now)
    : weigh(tracking, fix, now);
}

export function stepBatch(tracking: Tracking, fixes: Fix[], now: Instant): Step {
  const hops: Hop[] = [];
  for (const fix of inTimeOrder(fixes)) {
    const next = step(tracking, fix, now);
    tracking = next.tracking;
    hops.push(...next.hops);
  }
  return { tracking, hops };
}

/** At Stop no next fix is coming, so a held one is taken at its word. */
export const lastStep = (tracking: Tracking): Step =>
  believe(tracking, tracking.held ? [tracking.held] : []);
