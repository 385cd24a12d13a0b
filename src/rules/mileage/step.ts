// Decides which fixes to believe. tally.ts turns those into miles.
import { MINUTE, SECOND, type Instant } from '../days';
import type { Gap } from '../records';
import { metersBetween } from './distance';
import {
  agree,
  DRIFT_M,
  inTimeOrder,
  isPlausible,
  isUsable,
  type Fix,
  type UsableFix,
} from './fixes';
import { gapAtEnd, gapInJump, isMovingSilence } from './gaps';
import { countFrom, countTo, pointOf, type Hop, type Tally } from './tally';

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
  /** The newest fix, when it was dropped only for its time: the phone's clock has jumped. */
  mistimed?: UsableFix;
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

function andThen(first: Step, next: (tracking: Tracking) => Step): Step {
  const second = next(first.tracking);
  return { tracking: second.tracking, hops: [...first.hops, ...second.hops] };
}

function believe({ startedAt, tally }: Tracking, fix: UsableFix, { jumped = false } = {}): Step {
  const counted = tally && !jumped ? countTo(tally, fix) : countFrom(tally, fix, startedAt);
  return {
    tracking: { startedAt, tally: counted.tally, held: null, rivals: [] },
    hops: counted.hop ? [counted.hop] : [],
  };
}

function believeRivals(tracking: Tracking, [first, ...rest]: UsableFix[]): Step {
  const jump = believe(tracking, first, { jumped: true });
  return rest.reduce((soFar, fix) => andThen(soFar, (next) => believe(next, fix)), jump);
}

function refuseForSpeed(tracking: Tracking, fix: UsableFix): Step {
  const newest = tracking.rivals[tracking.rivals.length - 1];
  if (newest && fix.at <= newest.at) return wait(tracking);
  const rivals = newest && agree(newest, fix) ? [...tracking.rivals, fix] : [fix];
  return fix.at - rivals[0].at >= RIVALS_WIN_AFTER
    ? believeRivals(tracking, rivals)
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
  return doubtful ? wait({ ...tracking, held: fix }) : believe(tracking, fix);
}

function weighAgainstHeld(tracking: Tracking, held: UsableFix, fix: UsableFix, now: Instant): Step {
  const { tally, rivals } = tracking;
  const after = (earlier: UsableFix): Step =>
    andThen(believe(tracking, earlier), (next) => weigh(next, fix, now));

  // A fix dated in the future must not block the true ones that come after it.
  if (fix.at <= held.at)
    return isAheadOfClock(held, now)
      ? weigh({ ...tracking, held: null }, fix, now)
      : wait(tracking);
  if (agree(held, fix)) return after(held);

  // A replaced first fix stays a rival, in case the second was the bad one.
  if (!tally)
    return rivals[0] && agree(rivals[0], fix)
      ? after(rivals[0])
      : wait({ ...tracking, held: fix, rivals: [held] });

  // Of two that can't both be right, the one that adds fewer miles is believed.
  if (metersBetween(tally.last, held) <= metersBetween(tally.last, fix)) return after(held);
  const owesGap = tally.owesGap || isMovingSilence(tally.last, held);
  return weigh({ ...tracking, held: null, tally: { ...tally, owesGap } }, fix, now);
}

/** Takes one fix. Taking the same fix again counts nothing more. */
export function step(tracking: Tracking, fix: Fix, now: Instant): Step {
  if (!isUsable(fix)) return wait(tracking);
  const lastAt = tracking.tally?.last.at ?? -Infinity;
  if (fix.at <= lastAt || !isPlausible(fix, tracking.startedAt, now)) {
    const isFresh = fix.at !== lastAt && fix.at >= now - CLOCK_SLACK;
    return wait(isFresh ? { ...tracking, mistimed: fix } : tracking);
  }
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

/** At Stop no next fix is coming, so those in doubt are taken at their word, but for a lone spike. */
export function lastStep(tracking: Tracking): Step {
  const { tally, held, rivals } = tracking;
  if (held) return believe(tracking, held);
  if (!tally || rivals.length === 0) return wait(tracking);
  const isSpike = rivals.length === 1 && rivals[0].at - tally.last.at <= RIVALS_WIN_AFTER;
  return isSpike ? wait(tracking) : believeRivals(tracking, rivals);
}

/** What is unaccounted for between the last believed fix and Stop. */
export function gapAtStop({ startedAt, tally, mistimed }: Tracking, endedAt: Instant): Gap | null {
  const jump =
    tally && mistimed && gapInJump(tally.last, pointOf({ ...mistimed, at: endedAt + 1 }));
  return jump || gapAtEnd('stop', tally?.last ?? { at: startedAt }, { at: endedAt });
}
