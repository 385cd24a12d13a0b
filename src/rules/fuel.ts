import { divide, gallonsToLiters, type Cents, type Thousandths, type VolumeUnit } from './amounts';
import { formatMoney } from './format';
import { isProvince, type Jurisdiction } from './jurisdictions';
import { sum } from './lists';
import type { FuelPurchase, FuelType, Receipt, TruckFuel } from './records';

export const FUEL_NAMES: Record<FuelType, string> = {
  diesel: 'Diesel',
  gasoline: 'Gasoline',
  other: 'Other',
  reefer: 'Reefer fuel',
  def: 'DEF',
};
export const TRUCK_FUELS: TruckFuel[] = ['diesel', 'gasoline', 'other'];
export const FUEL_TYPES: FuelType[] = [...TRUCK_FUELS, 'reefer', 'def'];

export const isTruckFuel = (type: FuelType): type is TruckFuel =>
  type !== 'reefer' && type !== 'def';

export const hasReceipt = ({ receipt }: FuelPurchase): boolean => receipt !== null && !receipt.lost;

export const receiptExtension = (mimeType: Receipt['mimeType']): string =>
  mimeType === 'application/pdf' ? 'pdf' : 'jpg';

/** Thousandths of a dollar for each gallon or liter. */
export const unitPrice = (cost: Cents, quantity: Thousandths): Thousandths =>
  divide(cost * 10_000, quantity);

function volumeIn(purchase: FuelPurchase, unit: VolumeUnit): Thousandths {
  if (unit === 'gal') return purchase.gallons;
  return purchase.unit === 'L' ? purchase.quantity : gallonsToLiters(purchase.gallons);
}

/** The fuel that goes on a return, which leaves out reefer fuel and DEF. */
export const reportedVolume = (purchases: FuelPurchase[], unit: VolumeUnit = 'gal'): Thousandths =>
  sum(purchases, (purchase) => (isTruckFuel(purchase.fuelType) ? volumeIn(purchase, unit) : 0));

export const currencyOf = (jurisdiction: Jurisdiction | null): 'CAD' | 'USD' =>
  isProvince(jurisdiction) ? 'CAD' : 'USD';

/** `$389.90`, or `CA$59.69` in a province. */
export const formatCost = (purchase: Pick<FuelPurchase, 'jurisdiction' | 'totalCost'>): string =>
  (isProvince(purchase.jurisdiction) ? 'CA' : '') + formatMoney(purchase.totalCost);

export const purchaseName = ({ vendor }: { vendor: string | null }): string =>
  vendor || 'Fuel stop';
