// Asks the border service about hops near a line. It runs beside tracking and never delays it.
import {
  addBorderCheck,
  nextBorderCheck,
  postponeBorderCheck,
  removeBorderCheck,
  type BorderCheck,
} from '@/ledger/borderChecks';
import type { Change } from '@/ledger/change';
import { commit } from '@/ledger/commit';
import type { LiveTrip } from '@/ledger/liveTrip';
import { queued } from '@/ledger/queue';
import { relocatePoint } from '@/ledger/trackPoints';
import { putTrip, tripById } from '@/ledger/trips';
import { isNearLine } from '@/rules/boundaries';
import { MINUTE, SECOND } from '@/rules/days';
import { JURISDICTIONS } from '@/rules/jurisdictions';
import type { Hop } from '@/rules/mileage/tally';
import { addMeasuredMiles, segmentIn } from '@/rules/segments';
import { services, type ConfirmNearBorder } from '@/services';

import { quietly, within } from '../patience';

const ASK_EVERY = MINUTE;
const PATIENCE = 10 * SECOND;

let asking = false;
let wantedAgain = false;

/** Marks at most one hop a minute for confirmation. A gap's hop is the driver's to settle. */
export async function markNearBorder(
  change: Change,
  live: LiveTrip,
  hops: Hop[],
): Promise<LiveTrip> {
  if (!services().confirmNearBorder) return live;
  let { borderCheckAt } = live;
  for (const { point, miles, gap } of hops) {
    const { at, lat, lon, jurisdiction } = point;
    if (miles === 0 || gap || at - borderCheckAt < ASK_EVERY || !isNearLine(lat, lon)) continue;
    await addBorderCheck(change, {
      tripId: live.trip.id,
      at,
      lat,
      lon,
      jurisdiction,
      miles,
      tries: 0,
    });
    borderCheckAt = at;
  }
  // Its first read queues behind this commit.
  if (borderCheckAt !== live.borderCheckAt) void confirmBorders();
  return { ...live, borderCheckAt };
}

async function applyAnswer(change: Change, check: BorderCheck, answer: string): Promise<void> {
  await removeBorderCheck(change, check);
  const jurisdiction = JURISDICTIONS.find((code) => code === answer);
  const trip = await tripById(change.db, check.tripId);
  if (!trip || !jurisdiction || jurisdiction === check.jurisdiction) return;
  // What the driver has corrected stands.
  if (
    [jurisdiction, check.jurisdiction].some(
      (code) => segmentIn(trip.segments, code).source === 'manual',
    )
  )
    return;

  const without = addMeasuredMiles(trip.segments, check, -check.miles);
  await putTrip(change, {
    ...trip,
    segments: addMeasuredMiles(without, { ...check, jurisdiction }, check.miles),
  });
  await relocatePoint(change, trip.id, check.at, jurisdiction);
}

/** True when the service answered. */
async function ask(confirm: ConfirmNearBorder, check: BorderCheck): Promise<boolean> {
  const answer = await quietly(within(PATIENCE, () => confirm(check.lat, check.lon)));
  await commit('free', (change) =>
    answer === null ? postponeBorderCheck(change, check) : applyAnswer(change, check, answer),
  );
  return answer !== null;
}

/** Works through the marked hops, one a minute. After a failure it rests until the next mark or launch. */
export async function confirmBorders(): Promise<void> {
  const confirm = services().confirmNearBorder;
  wantedAgain = asking;
  if (!confirm || asking) return;

  asking = true;
  const check = await quietly(queued(nextBorderCheck));
  const answered = check && (await quietly(ask(confirm, check)));
  const carryOn = (): void => {
    asking = false;
    if (answered || wantedAgain) void confirmBorders();
  };
  if (check) setTimeout(carryOn, ASK_EVERY);
  else carryOn();
}
