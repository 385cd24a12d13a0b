import { clearLiveTrip, liveTrip, type LiveTrip } from '@/ledger/liveTrip';
import { queued } from '@/ledger/queue';
import { putTrip } from '@/ledger/trips';
import { allTrucks } from '@/ledger/trucks';
import { now } from '@/lib/clock';
import type { Database } from '@/lib/database';
import type { Tenths } from '@/rules/amounts';
import { checkedOdometer } from '@/rules/forms/tripForm';
import type { Fix } from '@/rules/mileage/fixes';
import { gapAtStop, lastStep } from '@/rules/mileage/step';
import { endTrip } from '@/rules/trips';
import { truckOf } from '@/rules/trucks';

import { quietly } from '../patience';
import { askForFix, followGps } from './followGps';
import { recordStep } from './recordStep';
import { countFixes } from './takeFixes';
import { commitFixes } from './unsavedFixes';

export const odometerAtStart = ({ earlierParts, trip }: LiveTrip): Tenths | null =>
  (earlierParts[0] ?? trip).startOdometer;

async function readEndOdometer(db: Database, typed: string): Promise<Tenths | null> {
  const live = await liveTrip(db);
  if (!live) return null;
  const unit = truckOf(live.trip, await allTrucks(db)).odometerUnit;
  return checkedOdometer(typed, unit, odometerAtStart(live));
}

/** Ends the live trip and gives its id, or null if none was running. If it can't be saved, it keeps running. */
export async function closeTrip(odometer: string, lastFixes: Fix[] = []): Promise<string | null> {
  const endOdometer = await queued(readEndOdometer, odometer);

  const tripId = await commitFixes(lastFixes, async (change, fixes) => {
    const live = await countFixes(change, fixes);
    if (!live) return null;

    const step = lastStep(live.tracking);
    const { tally, startedAt } = step.tracking;
    // The phone's clock may run behind the satellites'.
    const endedAt = Math.max(now(), tally?.last.at ?? startedAt);
    const gap = gapAtStop(step.tracking, endedAt);
    const { trip } = await recordStep(change, live, { ...step, until: endedAt, lastGap: gap });

    await clearLiveTrip(change);
    await putTrip(
      change,
      endTrip({ ...trip, endOdometer, gaps: gap ? [...trip.gaps, gap] : trip.gaps }, endedAt),
    );
    return trip.id;
  });

  await quietly(followGps());
  return tripId;
}

export const stopTrip = async (odometer: string): Promise<string | null> =>
  closeTrip(odometer, await askForFix());
