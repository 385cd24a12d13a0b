import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { usualOdometerUnit, type TruckForm } from '@/rules/forms/truckForm';
import { FUEL_NAMES, TRUCK_FUELS } from '@/rules/fuel';
import type { Jurisdiction } from '@/rules/jurisdictions';

import { JurisdictionField } from '../fields/JurisdictionField';
import { SelectField } from '../fields/SelectField';
import { NumberField, TextField } from '../fields/TextField';
import { Columns } from '../layout/Columns';

const FUELS = TRUCK_FUELS.map((value) => ({ value, label: FUEL_NAMES[value] }));
const UNITS = [
  { value: 'mi', label: 'Miles' },
  { value: 'km', label: 'Kilometers' },
];

interface Props {
  form: UseFormReturn<TruckForm>;
  /** Its readings are in one unit, which is then fixed. */
  hasRecords: boolean;
  disabled?: boolean;
}

/** A truck's profile, in the editor and in Guided Setup. */
export function TruckFields({ form, hasRecords, disabled }: Props): ReactNode {
  const field = { control: form.control, disabled };
  const code = { ...field, autoCapitalize: 'characters', autoCorrect: false } as const;

  function followPlate(platedIn: Jurisdiction): void {
    if (hasRecords || form.getFieldState('odometerUnit').isTouched) return;
    form.setValue('odometerUnit', usualOdometerUnit(platedIn));
  }

  return (
    <>
      <TextField
        {...code}
        name="unitNumber"
        label="Unit number"
        hint="The number on the door. The rest is optional."
      />
      <Columns>
        <TextField {...field} name="make" label="Make" autoCapitalize="words" />
        <TextField {...field} name="model" label="Model" autoCapitalize="words" />
      </Columns>
      <Columns>
        <NumberField {...field} name="year" label="Year" inputMode="numeric" />
        <SelectField
          {...field}
          name="fuelType"
          label="Fuel type"
          options={FUELS}
          hint={hasRecords ? 'A change applies to its past miles too.' : undefined}
        />
      </Columns>
      <TextField {...code} name="vin" label="VIN" />
      <Columns>
        <TextField {...code} name="plate" label="Plate" />
        <JurisdictionField
          {...field}
          name="plateJurisdiction"
          label="Plated in"
          onChange={followPlate}
        />
      </Columns>
      <SelectField
        {...field}
        name="odometerUnit"
        label="Odometer reads"
        options={UNITS}
        disabled={disabled || hasRecords}
        hint="This is fixed once the truck has records."
      />
    </>
  );
}
