import type { Change } from '@/ledger/change';
import { clearLiveTrip, type LiveTrip } from '@/ledger/liveTrip';
import { newId } from '@/ledger/sql';
import { addPoints } from '@/ledger/trackPoints';
import { putGaps, putSegments, putTrip } from '@/ledger/trips';
import type { Instant } from '@/rules/days';
import { gapUntil } from '@/rules/mileage/gaps';
import type { Step } from '@/rules/mileage/step';
import type { Hop } from '@/rules/mileage/tally';
import { nextQuarterStart } from '@/rules/quarters';
import type { Gap, Trip } from '@/rules/records';
import { addMeasuredMiles, drivenSegments, totalDistance } from '@/rules/segments';
import { splitAtQuarterEnd } from '@/rules/trips';

import { markNearBorder } from './confirmBorders';

const wholeMiles = (trip: Trip): number => Math.round(totalDistance(trip.segments) / 100);

async function recordHops(change: Change, live: LiveTrip, hops: Hop[]): Promise<LiveTrip> {
  if (hops.length === 0) return live;
  const before = live.trip;
  const gaps = hops.flatMap((hop) => hop.gap ?? []);
  const segments = hops
    .filter((hop) => hop.miles > 0)
    .reduce((sofar, hop) => addMeasuredMiles(sofar, hop.point, hop.miles), before.segments);
  const trip = { ...before, segments, gaps: [...before.gaps, ...gaps] };

  await addPoints(
    change,
    trip.id,
    hops.map((hop) => hop.point),
  );
  await putSegments(change, trip);
  await putGaps(change, trip.id, gaps);

  // The first mile in a jurisdiction can resolve its fuel. Other miles only move the totals.
  if (drivenSegments(segments).length > drivenSegments(before.segments).length)
    change.recheckFuel(trip);
  else if (wholeMiles(trip) !== wholeMiles(before)) change.announce('records');

  return markNearBorder(change, { ...live, trip }, hops);
}

async function split(change: Change, live: LiveTrip, laterGaps: Gap[]): Promise<LiveTrip> {
  const [ended, trip] = splitAtQuarterEnd(live.trip, newId());
  const gaps = [...ended.gaps, ...laterGaps.flatMap((gap) => gapUntil(gap, live.splitsAt) ?? [])];
  await clearLiveTrip(change);
  await putTrip(change, { ...ended, gaps });
  await putTrip(change, trip);
  const splitsAt = nextQuarterStart(trip.startedAt, trip.timeZone);
  return { ...live, trip, earlierParts: [...live.earlierParts, ended], splitsAt };
}

interface Progress extends Step {
  /** The time that the trip has reached. */
  until: Instant;
  /** At Stop, the gap after the last hop. */
  lastGap?: Gap | null;
}

/**
 * Stores a step's points, miles and gaps, each in the quarter where its time falls, and splits the
 * trip at every quarter-end that it has passed. The caller stores or clears the live trip it returns.
 */
export async function recordStep(
  change: Change,
  live: LiveTrip,
  progress: Progress,
): Promise<LiveTrip> {
  const { tracking, hops, until, lastGap } = progress;
  const isEarlier = (hop: Hop): boolean => hop.point.at < live.splitsAt;
  const recorded = await recordHops(change, { ...live, tracking }, hops.filter(isEarlier));
  if (until < live.splitsAt) return recorded;

  const later = hops.filter((hop) => !isEarlier(hop));
  const laterGaps = [...later.map((hop) => hop.gap), lastGap].flatMap((gap) => gap ?? []);
  return recordStep(change, await split(change, recorded, laterGaps), { ...progress, hops: later });
}
