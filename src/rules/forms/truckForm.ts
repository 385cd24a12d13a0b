import { boolean, object, string, type ObjectSchema } from 'yup';

import type { DistanceUnit } from '../amounts';
import { TRUCK_FUELS } from '../fuel';
import { isProvince, type Jurisdiction } from '../jurisdictions';
import type { Truck } from '../records';
import { jurisdiction, LONGEST, text } from './fields';

export interface TruckForm extends Omit<Truck, 'id' | 'year'> {
  year: string;
}

export const usualOdometerUnit = (platedIn: Jurisdiction | null): DistanceUnit =>
  isProvince(platedIn) ? 'km' : 'mi';

export const blankTruckForm = (plateJurisdiction: Jurisdiction | null = null): TruckForm => ({
  unitNumber: '',
  vin: '',
  plate: '',
  plateJurisdiction,
  make: '',
  model: '',
  year: '',
  fuelType: 'diesel',
  odometerUnit: usualOdometerUnit(plateJurisdiction),
  active: true,
});

export const truckFormOf = ({ id, year, ...truck }: Truck): TruckForm => ({
  ...truck,
  year: String(year ?? ''),
});

export function truckSchema(otherTrucks: Truck[]): ObjectSchema<TruckForm> {
  const taken = otherTrucks.map((truck) => truck.unitNumber.toUpperCase());
  return object({
    unitNumber: text(LONGEST.label)
      .required('Enter the unit number.')
      .test(
        'unique',
        'Another truck has this unit number.',
        (unit) => !taken.includes(unit.toUpperCase()),
      ),
    vin: string()
      .defined()
      .transform((vin: string) => vin.replace(/[\s-]/g, '').toUpperCase())
      .matches(/^[A-Z0-9]*$/, 'A VIN has only letters and digits.')
      .test(
        'length',
        ({ value }: { value: string }) => `A VIN has 17 characters. This has ${value.length}.`,
        (vin) => vin.length === 0 || vin.length === 17,
      ),
    plate: text(LONGEST.label).uppercase(),
    plateJurisdiction: jurisdiction(),
    make: text(LONGEST.name),
    model: text(LONGEST.name),
    year: string()
      .defined()
      .trim()
      .matches(/^((19|20)\d\d)?$/, 'Enter a 4-digit year, like 2021.'),
    fuelType: string().oneOf(TRUCK_FUELS).required(),
    odometerUnit: string().oneOf<DistanceUnit>(['mi', 'km']).required(),
    active: boolean().required(),
  });
}

export function truckFromForm(id: string, typed: TruckForm, otherTrucks: Truck[]): Truck {
  const form = truckSchema(otherTrucks).validateSync(typed, { stripUnknown: true });
  return { ...form, id, year: form.year === '' ? null : Number(form.year) };
}
