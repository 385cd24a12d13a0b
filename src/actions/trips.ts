import type { Change } from '@/ledger/change';
import { commit } from '@/ledger/commit';
import { newId } from '@/ledger/sql';
import { haulOf, putTrip, removeTrip, tripById } from '@/ledger/trips';
import { allTrucks } from '@/ledger/trucks';
import { now, timeZone } from '@/lib/clock';
import { dayAt, type Instant } from '@/rules/days';
import { editTrip } from '@/rules/forms/editTrip';
import { hasFixedTimes, tripSchema, type TripForm } from '@/rules/forms/tripForm';
import { UNKNOWN, type Jurisdiction } from '@/rules/jurisdictions';
import { shareGap, withEditedSegments } from '@/rules/mileage/gaps';
import type { Trip } from '@/rules/records';
import { Refusal } from '@/rules/refusal';
import { moveMiles } from '@/rules/segments';
import { endTrip, newTrip, replacePart } from '@/rules/trips';
import { truckOf } from '@/rules/trucks';

/** A manual trip that begins and ends at one time. It isn't stored until `saveTrip`. */
export const blankTrip = (id: string, truckId: string, at: Instant = now()): Trip =>
  endTrip(newTrip({ id, truckId, mode: 'manual', startedAt: at, timeZone: timeZone() }), at);

async function stoppedTrip({ db }: Change, id: string): Promise<Trip | null> {
  const trip = await tripById(db, id);
  if (trip?.status === 'active') throw new Refusal('Stop this trip first.');
  return trip;
}

/** Adds a manual trip with this id, or edits the trip that has it. */
export const saveTrip = (id: string, typed: TripForm): Promise<void> =>
  commit('pro', async (change) => {
    const trip = (await stoppedTrip(change, id)) ?? blankTrip(id, typed.truckId);
    const haul = await haulOf(change.db, id);
    const trucks = await allTrucks(change.db);
    const fixedTimes = hasFixedTimes(haul);
    const form = tripSchema({
      today: dayAt(now(), trip.timeZone),
      trucks,
      fixedTimes,
    }).validateSync(typed);

    const edited = editTrip(trip, form, {
      unit: truckOf(form, trucks).odometerUnit,
      fixedTimes,
      spareId: newId(),
    });
    for (const part of haul.length > 1 ? replacePart(haul, edited[0]) : edited)
      await putTrip(change, part);
  });

export const deleteTrip = (id: string): Promise<void> =>
  commit('pro', async (change) => {
    if (await stoppedTrip(change, id)) await removeTrip(change, id);
  });

const amendTrip = (id: string, amend: (trip: Trip) => Trip): Promise<void> =>
  commit('pro', async (change) => {
    const trip = await stoppedTrip(change, id);
    if (trip) await putTrip(change, amend(trip));
  });

/** Shares the miles of the gap that ended at `toAt` along its straight line, once. */
export const shareGapMiles = (tripId: string, toAt: Instant): Promise<void> =>
  amendTrip(tripId, (trip) => {
    const gap = trip.gaps.find((each) => each.toAt === toAt && !each.settled);
    if (!gap) return trip;
    const gaps = trip.gaps.map((each) => (each === gap ? { ...gap, settled: true } : each));
    return { ...trip, gaps, segments: shareGap(trip.segments, gap) };
  });

export const assignUnknownMiles = (tripId: string, to: Jurisdiction): Promise<void> =>
  amendTrip(tripId, (trip) =>
    withEditedSegments(trip, moveMiles(trip.segments, UNKNOWN, to, Infinity)),
  );
