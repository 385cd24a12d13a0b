import type { Change } from '@/ledger/change';
import { commit } from '@/ledger/commit';
import { allTrucks, putTruck, removeTruck, truckHasRecords } from '@/ledger/trucks';
import { truckFromForm, type TruckForm } from '@/rules/forms/truckForm';
import { Refusal } from '@/rules/refusal';

export async function writeTruck(change: Change, id: string, form: TruckForm): Promise<void> {
  const trucks = await allTrucks(change.db);
  const truck = truckFromForm(
    id,
    form,
    trucks.filter((other) => other.id !== id),
  );
  const changesUnit = trucks.some(
    (old) => old.id === id && old.odometerUnit !== truck.odometerUnit,
  );
  if (changesUnit && (await truckHasRecords(change.db, id))) {
    throw new Refusal("This truck has records, so its odometer's unit can't change.");
  }
  await putTruck(change, truck);
}

/** Adds the truck with this id, or edits it. */
export const saveTruck = (id: string, form: TruckForm): Promise<void> =>
  commit('pro', (change) => writeTruck(change, id, form));

export const deleteTruck = (id: string): Promise<void> =>
  commit('pro', async (change) => {
    if (await truckHasRecords(change.db, id)) {
      throw new Refusal("A truck with records can't be deleted. Make it inactive instead.");
    }
    await removeTruck(change, id);
  });
