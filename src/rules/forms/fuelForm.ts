import { object, string, type ObjectSchema } from 'yup';

import { litersToGallons, type VolumeUnit } from '../amounts';
import type { Day } from '../days';
import { formatAmount, formatOdometer } from '../format';
import { FUEL_TYPES, unitPrice } from '../fuel';
import { isProvince, US_STATES, type Jurisdiction } from '../jurisdictions';
import { quarterOf } from '../quarters';
import type { FuelPurchase, FuelType } from '../records';
import { readNumber } from '../typedNumber';
import * as field from './fields';
import { odometerUnitIn, type FormContext } from './formContext';

export interface FuelForm {
  truckId: string;
  date: Day;
  jurisdiction: Jurisdiction | null;
  quantity: string;
  unit: VolumeUnit;
  totalCost: string;
  vendor: string;
  sellerAddress: string;
  fuelType: FuelType;
  odometer: string;
}

/** Pumps in a province read liters, whatever the driver prefers elsewhere. */
export const pumpUnit = (jurisdiction: Jurisdiction | null, preferred: VolumeUnit): VolumeUnit =>
  isProvince(jurisdiction) ? 'L' : preferred;

/** A word of doubt, when the unit isn't what pumps read there. */
export function unitDoubt(jurisdiction: Jurisdiction | null, unit: VolumeUnit): string | undefined {
  if (unit === 'gal') return isProvince(jurisdiction) ? 'Pumps there read liters.' : undefined;
  return jurisdiction && US_STATES.includes(jurisdiction) ? 'Pumps there read gallons.' : undefined;
}

export const blankFuelForm = (
  known: Pick<FuelForm, 'truckId' | 'date'> & Partial<FuelForm>,
): FuelForm => ({
  jurisdiction: null,
  quantity: '',
  unit: 'gal',
  totalCost: '',
  vendor: '',
  sellerAddress: '',
  fuelType: 'diesel',
  odometer: '',
  ...known,
});

export const fuelFormOf = (purchase: FuelPurchase): FuelForm => ({
  truckId: purchase.truckId,
  date: purchase.date,
  jurisdiction: purchase.jurisdiction,
  quantity: formatAmount(purchase.quantity, 3),
  unit: purchase.unit,
  totalCost: formatAmount(purchase.totalCost, 2),
  vendor: purchase.vendor,
  sellerAddress: purchase.sellerAddress,
  fuelType: purchase.fuelType,
  odometer: formatOdometer(purchase.odometer),
});

export const fuelSchema = (context: FormContext): ObjectSchema<FuelForm> =>
  object({
    truckId: field.truckId(),
    date: field.pastDay(context.today),
    jurisdiction: field
      .jurisdiction()
      .test('chosen', 'Choose where you fueled.', (code) => code !== null),
    quantity: string()
      .defined()
      .when('unit', ([unit]: VolumeUnit[]) =>
        field.typedNumber(
          field.QUANTITY_LIMITS[unit],
          unit === 'L' ? 'Enter the liters.' : 'Enter the gallons.',
        ),
      ),
    unit: string().oneOf<VolumeUnit>(['gal', 'L']).required(),
    totalCost: field.typedNumber(field.COST_LIMITS, 'Enter the total cost.'),
    vendor: field.text(field.LONGEST.name),
    sellerAddress: field.text(field.LONGEST.line),
    fuelType: string().oneOf(FUEL_TYPES).required(),
    odometer: string()
      .defined()
      .when('truckId', ([truckId]: string[]) =>
        field.typedNumber(field.odometerLimits(odometerUnitIn(context, truckId))),
      ),
  });

/** Each is null until it can be read. */
export const typedAmounts = (form: FuelForm): Record<'quantity' | 'totalCost', number | null> => ({
  quantity: readNumber(form.quantity, field.QUANTITY_LIMITS[form.unit]).amount,
  totalCost: readNumber(form.totalCost, field.COST_LIMITS).amount,
});

export function purchaseFromForm(
  id: string,
  typed: FuelForm,
  context: FormContext,
): Omit<FuelPurchase, 'receipt'> {
  const form = fuelSchema(context).validateSync(typed, { stripUnknown: true });
  const amounts = typedAmounts(form);
  const [quantity, totalCost] = [Number(amounts.quantity), Number(amounts.totalCost)];
  const gallons = form.unit === 'L' ? litersToGallons(quantity) : quantity;
  return {
    ...form,
    id,
    jurisdiction: form.jurisdiction as Jurisdiction,
    quarter: quarterOf(form.date),
    quantity,
    gallons,
    totalCost,
    pricePerGallon: unitPrice(totalCost, gallons),
    odometer: readNumber(form.odometer, field.odometerLimits(odometerUnitIn(context, form.truckId)))
      .amount,
  };
}
