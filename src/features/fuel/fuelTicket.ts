import { newFuelForm } from '@/actions/fuelHints';
import { purchaseById, recentSellers, type Seller } from '@/ledger/purchases';
import { standingItems } from '@/ledger/reviewItems';
import { allTrucks } from '@/ledger/trucks';
import type { Database } from '@/lib/database';
import { fuelFormOf, type FuelForm } from '@/rules/forms/fuelForm';
import type { Receipt, Truck } from '@/rules/records';
import type { ListedItem } from '@/rules/review/items';

/** All that Fuel Entry opens with. */
export interface FuelTicket {
  id: string;
  isNew: boolean;
  values: FuelForm;
  receipt: Receipt | null;
  items: ListedItem[];
  trucks: Truck[];
  sellers: Seller[];
}

/** With an id that isn't stored, the ticket is for a new purchase. */
export async function fuelTicket(
  db: Database,
  id: string,
  truckId: string | null,
): Promise<FuelTicket> {
  const purchase = await purchaseById(db, id);
  return {
    id,
    isNew: !purchase,
    values: purchase ? fuelFormOf(purchase) : await newFuelForm(db, truckId),
    receipt: purchase?.receipt ?? null,
    items: purchase ? await standingItems(db, purchase) : [],
    trucks: await allTrucks(db),
    sellers: await recentSellers(db),
  };
}
