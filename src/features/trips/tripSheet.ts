import { blankTrip } from '@/actions/trips';
import type { KnownOfTrip } from '@/constants/routes';
import { standingItems } from '@/ledger/reviewItems';
import { haulOf } from '@/ledger/trips';
import { allTrucks, lastUsedTruckId } from '@/ledger/trucks';
import type { Database } from '@/lib/database';
import type { TripInHaul } from '@/rules/forms/tripTimes';
import type { Truck } from '@/rules/records';
import type { ListedItem } from '@/rules/review/items';

/** All that Trip Detail shows. */
export interface TripSheet extends TripInHaul {
  items: ListedItem[];
  trucks: Truck[];
}

/** With an id that isn't stored, the sheet is for a new manual trip. */
export async function tripSheet(db: Database, id: string, known: KnownOfTrip): Promise<TripSheet> {
  const haul = await haulOf(db, id);
  const trip = haul.find((part) => part.id === id) ?? {
    ...blankTrip(id, known.truckId ?? (await lastUsedTruckId(db)) ?? '', known.at),
    startOdometer: known.startOdometer ?? null,
    endOdometer: known.endOdometer ?? null,
  };
  return { trip, haul, items: await standingItems(db, trip), trucks: await allTrucks(db) };
}
