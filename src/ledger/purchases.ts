import type { Database } from '@/lib/database';
import type { Quarter } from '@/rules/quarters';
import type { FuelPurchase } from '@/rules/records';

import type { Change, TruckQuarter } from './change';
import { all, fields, IN_QUARTER, one, put, records, run, type Value } from './sql';

const PURCHASE = `json_object(
  ${fields('id, truckId, date, quarter, jurisdiction, quantity, unit, gallons, totalCost')},
  ${fields('pricePerGallon, vendor, sellerAddress, fuelType, odometer')},
  'receipt', json((
    SELECT json_object(
      ${fields('id, fileUri, mimeType, bytes, capturedAt')}, 'lost', json(iif(lost, 'true', 'false')))
    FROM receipts WHERE fuelPurchaseId = purchases.id)))`;

const purchasesWhere = (
  db: Database,
  clause: string,
  ...values: Value[]
): Promise<FuelPurchase[]> =>
  records(db, `SELECT ${PURCHASE} AS record FROM purchases WHERE ${clause}`, ...values);

/** Newest first. */
export const purchasesInQuarter = (
  db: Database,
  quarter: Quarter,
  truckId: string | null,
): Promise<FuelPurchase[]> =>
  purchasesWhere(db, `${IN_QUARTER} ORDER BY date DESC, rowid DESC`, quarter, truckId);

export const purchaseById = async (db: Database, id: string): Promise<FuelPurchase | null> =>
  (await purchasesWhere(db, 'id = ?', id))[0] ?? null;

/** Whether saving would make it the twin of another. One that was saved as a twin already isn't asked about again. */
export async function makesTwin(
  db: Database,
  purchase: Omit<FuelPurchase, 'receipt'>,
): Promise<boolean> {
  const { id, truckId, date, jurisdiction, fuelType, gallons } = purchase;
  const alike = await purchasesWhere(
    db,
    'truckId = ? AND date = ? AND jurisdiction = ? AND fuelType = ? AND gallons = ?',
    truckId,
    date,
    jurisdiction,
    fuelType,
    gallons,
  );
  return alike.length > 0 && alike.every((other) => other.id !== id);
}

export type Seller = Pick<FuelPurchase, 'vendor' | 'sellerAddress' | 'jurisdiction'>;

/** The last two vendors, newest first. */
export const recentSellers = (db: Database): Promise<Seller[]> =>
  all<Seller>(
    db,
    `SELECT vendor, sellerAddress, jurisdiction FROM
       (SELECT rowid AS entered, * FROM purchases ORDER BY rowid DESC LIMIT 50)
     WHERE vendor <> '' GROUP BY vendor ORDER BY max(entered) DESC LIMIT 2`,
  );

// The truck and quarter that a purchase is leaving are checked too.
async function recheckStored(change: Change, id: string): Promise<void> {
  const stored = await one<TruckQuarter>(
    change.db,
    'SELECT truckId, quarter FROM purchases WHERE id = ?',
    id,
  );
  if (stored) change.recheckFuel(stored);
}

export async function putPurchase(change: Change, purchase: FuelPurchase): Promise<void> {
  const { db } = change;
  const { receipt, ...row } = purchase;
  await recheckStored(change, row.id);
  await put(db, 'purchases', row);
  await run(db, 'DELETE FROM receipts WHERE fuelPurchaseId = ?', row.id);
  if (receipt) await put(db, 'receipts', { ...receipt, fuelPurchaseId: row.id });
  change.recheckFuel(purchase);
}

export async function removePurchase(change: Change, id: string): Promise<void> {
  await recheckStored(change, id);
  await run(change.db, 'DELETE FROM purchases WHERE id = ?', id);
}
