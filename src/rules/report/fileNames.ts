import { receiptExtension } from '../fuel';
import type { FuelPurchase, Receipt, Truck } from '../records';
import { truckOf } from '../trucks';
import type { Report } from './report';

/** Joins the parts with hyphens and keeps only letters and digits, so typed text can't be a path. */
const safeName = (parts: (string | false)[]): string =>
  parts
    .filter(Boolean)
    .join(' ')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, ' ')
    .trim()
    .replace(/ /g, '-');

/** `quartermile-2026-Q4-unit-112.csv`. */
export function exportName(report: Report, kind: 'csv' | 'pdf' | 'zip'): string {
  const { quarter, truckId, trucks, fuelType, fuelTypes } = report;
  const name = safeName([
    'quartermile',
    quarter,
    truckId === null ? 'all trucks' : `unit ${truckOf({ truckId }, trucks).unitNumber}`,
    fuelTypes.length > 1 && fuelType,
    kind === 'zip' && 'records',
  ]);
  return `${name}.${kind}`;
}

/** A receipt's place in the supporting records. The id keeps two stops on one day apart. */
export function receiptName(receipt: Receipt, purchase: FuelPurchase, truck: Truck): string {
  const name = safeName([
    purchase.date,
    'unit',
    truck.unitNumber,
    purchase.jurisdiction,
    purchase.id,
  ]);
  return `receipts/${name}.${receiptExtension(receipt.mimeType)}`;
}

/** Files are numbered, because two unit numbers can come to the same safe name. */
export const readingsName = (truck: Truck, trucks: Truck[]): string =>
  `${safeName(['gps readings', trucks.length > 1 && `${trucks.indexOf(truck) + 1} unit ${truck.unitNumber}`])}.csv`;
