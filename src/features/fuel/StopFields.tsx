import { useEffect, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { currentJurisdiction } from '@/actions/fuelHints';
import { today } from '@/actions/today';
import {
  ChipButton,
  Columns,
  DateField,
  JurisdictionField,
  NumberField,
  SelectField,
  TextField,
  truckOptions,
} from '@/components';
import type { Seller } from '@/ledger/purchases';
import { odometerUnitIn } from '@/rules/forms/formContext';
import type { FuelForm } from '@/rules/forms/fuelForm';
import { FUEL_NAMES, FUEL_TYPES, isTruckFuel } from '@/rules/fuel';
import type { Truck } from '@/rules/records';
import { truckOf } from '@/rules/trucks';
import { usePro } from '@/state/settings';

import { moveTo } from './moveTo';

const OFF_THE_RETURN = 'Kept, but not on the return.';
const FUELS = FUEL_TYPES.map((value) => ({
  value,
  label: FUEL_NAMES[value],
  detail: isTruckFuel(value) ? undefined : OFF_THE_RETURN,
}));

interface Props {
  form: UseFormReturn<FuelForm>;
  trucks: Truck[];
  sellers: Seller[];
}

/** When, where and for which truck. */
export function StopFields({ form, trucks, sellers }: Props): ReactNode {
  const { control, getValues, setValue } = form;
  const pro = usePro();
  const field = { control, disabled: !pro };
  const [truckId, vendor, fuelType, jurisdiction] = useWatch({
    control,
    name: ['truckId', 'vendor', 'fuelType', 'jurisdiction'],
  });

  useEffect(() => {
    const isBlank = (): boolean => form.getValues('jurisdiction') === null;
    if (!isBlank()) return;
    void currentJurisdiction().then(async (here) => {
      if (here && isBlank()) await moveTo(form, null, here);
    });
  }, [form]);

  function takeSeller(seller: Seller): void {
    setValue('vendor', seller.vendor, { shouldDirty: true });
    // A chain has stops in many places, so an address from elsewhere would be wrong.
    if (seller.jurisdiction === jurisdiction && getValues('sellerAddress') === '') {
      setValue('sellerAddress', seller.sellerAddress);
    }
  }

  function followTruck(id: string): void {
    if (isTruckFuel(fuelType)) setValue('fuelType', truckOf({ truckId: id }, trucks).fuelType);
  }

  return (
    <>
      <Columns>
        <DateField {...field} name="date" label="Date" max={today()} />
        <JurisdictionField
          {...field}
          name="jurisdiction"
          label="Jurisdiction"
          onChange={(code) => moveTo(form, jurisdiction, code)}
        />
      </Columns>
      <TextField {...field} name="vendor" label="Vendor" autoCapitalize="words" />
      {pro && vendor === '' && sellers.length > 0 && (
        <View className="-my-2 flex-row flex-wrap gap-x-2">
          {sellers.map((seller) => (
            <ChipButton
              key={seller.vendor}
              label={seller.vendor}
              onPress={() => takeSeller(seller)}
            />
          ))}
        </View>
      )}
      <Columns>
        <SelectField
          {...field}
          name="truckId"
          label="Truck"
          options={truckOptions(trucks, form.formState.defaultValues?.truckId ?? truckId)}
          onChange={followTruck}
        />
        <SelectField
          {...field}
          name="fuelType"
          label="Fuel type"
          options={FUELS}
          hint={isTruckFuel(fuelType) ? undefined : OFF_THE_RETURN}
        />
      </Columns>
      <NumberField
        {...field}
        name="odometer"
        label="Odometer (optional)"
        suffix={odometerUnitIn({ trucks }, truckId)}
      />
      <TextField
        {...field}
        name="sellerAddress"
        label="Seller's address (optional)"
        autoCapitalize="words"
      />
    </>
  );
}
