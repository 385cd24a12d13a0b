import { commit } from '@/ledger/commit';
import { liveTrip, putLiveTrip } from '@/ledger/liveTrip';
import { newId } from '@/ledger/sql';
import { putTrip } from '@/ledger/trips';
import { allTrucks } from '@/ledger/trucks';
import { now, timeZone } from '@/lib/clock';
import { checkedOdometer } from '@/rules/forms/tripForm';
import { startTracking } from '@/rules/mileage/step';
import { nextQuarterStart } from '@/rules/quarters';
import { Refusal } from '@/rules/refusal';
import { newTrip } from '@/rules/trips';
import { truckOf } from '@/rules/trucks';

import { askForFix, followGps } from './followGps';
import { takeFixes } from './takeFixes';

/** Stores a new live trip, ready to take fixes. `odometer` is as typed, and may be empty. */
export const openTrip = (truckId: string, odometer: string): Promise<void> =>
  commit('pro', async (change) => {
    if (await liveTrip(change.db)) throw new Refusal('A trip is already running. Stop it first.');
    const unit = truckOf({ truckId }, await allTrucks(change.db)).odometerUnit;
    const startOdometer = checkedOdometer(odometer, unit);
    const startedAt = now();
    const trip = {
      ...newTrip({ id: newId(), truckId, mode: 'gps', startedAt, timeZone: timeZone() }),
      startOdometer,
    };
    await putTrip(change, trip);
    await putLiveTrip(change, {
      trip,
      earlierParts: [],
      tracking: startTracking(startedAt),
      splitsAt: nextQuarterStart(startedAt, trip.timeZone),
      borderCheckAt: 0,
    });
  });

export async function startTrip(truckId: string, odometer: string): Promise<void> {
  await openTrip(truckId, odometer);
  await followGps();
  // The first fix can take seconds, and Live Trip needn't wait for it.
  void askForFix().then(takeFixes);
}
