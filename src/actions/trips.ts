import type { Change } from '@/ledger/change';
import { commit } from '@/ledger/commit';
import { newId } from '@/ledger/sql';
import { haulOf, putTrip, removeTrip, tripById } from '@/ledger/trips';
import { allTrucks } from '@/ledger/trucks';
import { now, timeZone } from '@/lib/clock';
import type { Instant } from '@/rules/days';
import { editTrip } from '@/rules/forms/editTrip';
import type { TripForm } from '@/rules/forms/tripForm';
import type { Jurisdiction } from '@/rules/jurisdictions';
import { assignUnknown, shareGap } from '@/rules/mileage/gaps';
import type { Trip } from '@/rules/records';
import { Refusal } from '@/rules/refusal';
import { endTrip, newTrip } from '@/rules/trips';

import { today } from './today';

/** A manual trip that begins and ends at one time. It isn't stored until `saveTrip`. */
export const blankTrip = (id: string, truckId: string, at: Instant = now()): Trip =>
  endTrip(newTrip({ id, truckId, mode: 'manual', startedAt: at, timeZone: timeZone() }), at);

async function stoppedTrip({ db }: Change, id: string): Promise<Trip | null> {
  const trip = await tripById(db, id);
  if (trip?.status === 'active') throw new Refusal('Stop this trip first.');
  return trip;
}

async function partsAfterEdit({ db }: Change, trip: Trip, typed: TripForm): Promise<Trip[]> {
  const context = {
    trip,
    haul: await haulOf(db, trip.id),
    trucks: await allTrucks(db),
    today: today(trip.timeZone),
  };
  return editTrip(typed, context, newId());
}

/** Adds a manual trip with this id, or edits the trip that has it. */
export const saveTrip = (id: string, typed: TripForm): Promise<void> =>
  commit('pro', async (change) => {
    const trip = (await stoppedTrip(change, id)) ?? blankTrip(id, typed.truckId);
    for (const part of await partsAfterEdit(change, trip, typed)) await putTrip(change, part);
  });

export const deleteTrip = (id: string): Promise<void> =>
  commit('pro', async (change) => {
    if (await stoppedTrip(change, id)) await removeTrip(change, id);
  });

/**
 * Shares the miles of the gap that ended at `toAt` along its straight line, once. What has been
 * `typed` is saved with it: saved apart, an edit could settle the gap before it was shared.
 */
export const shareGapMiles = (tripId: string, toAt: Instant, typed?: TripForm): Promise<void> =>
  commit('pro', async (change) => {
    const trip = await stoppedTrip(change, tripId);
    const gap = trip?.gaps.find((each) => each.toAt === toAt && !each.settled);
    if (!trip || !gap) return;
    for (const part of typed ? await partsAfterEdit(change, trip, typed) : [trip]) {
      await putTrip(change, part.id === tripId ? shareGap(part, gap) : part);
    }
  });

export const assignUnknownMiles = (tripId: string, to: Jurisdiction): Promise<void> =>
  commit('pro', async (change) => {
    const trip = await stoppedTrip(change, tripId);
    if (trip) await putTrip(change, assignUnknown(trip, to));
  });
