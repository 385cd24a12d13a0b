// What the app already knows when a fuel form opens. None of it is ever in the way of saving.
import { liveTrip } from '@/ledger/liveTrip';
import { storedSettings } from '@/ledger/settings';
import { allTrucks, lastUsedTruckId } from '@/ledger/trucks';
import type { Database } from '@/lib/database';
import { currentReading } from '@/lib/location';
import { SECOND } from '@/rules/days';
import { blankFuelForm, pumpUnit, type FuelForm } from '@/rules/forms/fuelForm';
import type { Jurisdiction } from '@/rules/jurisdictions';
import { isAccurate } from '@/rules/mileage/fixes';
import { knownJurisdiction, newestFix } from '@/rules/mileage/whereabouts';
import { services } from '@/services';

import { quietly, within } from './patience';
import { today } from './today';

/** A new purchase: today, in the truck being driven, looked at or last used. */
export async function newFuelForm(db: Database, viewedTruckId: string | null): Promise<FuelForm> {
  const live = await liveTrip(db);
  const { volumeUnit } = await storedSettings(db);
  const truckId = viewedTruckId ?? live?.trip.truckId ?? (await lastUsedTruckId(db)) ?? '';
  const jurisdiction =
    live?.trip.truckId === truckId ? knownJurisdiction(newestFix(live.tracking)) : null;
  return blankFuelForm({
    truckId,
    date: today(),
    jurisdiction,
    unit: pumpUnit(jurisdiction, volumeUnit),
    fuelType: (await allTrucks(db)).find((truck) => truck.id === truckId)?.fuelType ?? 'diesel',
  });
}

/** Where the phone is, if location is already allowed. */
export async function currentJurisdiction(): Promise<Jurisdiction | null> {
  const fix = await currentReading();
  return fix && isAccurate(fix) ? knownJurisdiction(fix) : null;
}

/** Null when there is no service, no answer or a slow one. */
export async function referenceDiesel(): Promise<number | null> {
  const { getReferenceDiesel } = services();
  const price = getReferenceDiesel ? await quietly(within(3 * SECOND, getReferenceDiesel)) : null;
  return price !== null && Number.isFinite(price) && price > 0 ? price : null;
}
