import { useEffect, useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { referenceDiesel } from '@/actions/fuelHints';
import { Card, ChipButton, Columns, NumberField, Text, useWithPro } from '@/components';
import { formatAmount, VOLUME_NAMES } from '@/rules/format';
import { typedAmounts, unitDoubt, type FuelForm } from '@/rules/forms/fuelForm';
import { currencyOf, unitPrice } from '@/rules/fuel';
import { usePro } from '@/state/settings';

/** The two figures on the pump, and the price that they come to. */
export function PumpFields({
  form,
  autoFocus,
}: {
  form: UseFormReturn<FuelForm>;
  autoFocus: boolean;
}): ReactNode {
  const withPro = useWithPro();
  const field = { control: form.control, disabled: !usePro() };
  const values = useWatch({ control: form.control }) as FuelForm;
  const { unit, jurisdiction, fuelType } = values;
  const { quantity, totalCost } = typedAmounts(values);
  const currency = currencyOf(jurisdiction);
  const otherUnit = unit === 'gal' ? 'L' : 'gal';

  const [reference, setReference] = useState<number | null>(null);
  useEffect(() => void referenceDiesel().then(setReference), []);

  return (
    <>
      <Columns>
        <NumberField
          {...field}
          name="quantity"
          label={VOLUME_NAMES[unit]}
          hint={unitDoubt(jurisdiction, unit)}
          autoFocus={autoFocus}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('totalCost')}
          suffix={
            <ChipButton
              icon="swap-horizontal"
              label={unit}
              spokenLabel={`${unit}, switch unit`}
              // The figure is what the pump showed, so only its unit changes.
              onPress={withPro(() => form.setValue('unit', otherUnit, { shouldDirty: true }))}
            />
          }
        />
        <NumberField {...field} name="totalCost" label="Total cost" suffix={currency} />
      </Columns>
      <Card
        variant="panel"
        className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-3 py-2"
      >
        <View className="shrink">
          <Text variant="label">Price per {unit === 'gal' ? 'gallon' : 'liter'}</Text>
          {reference !== null && fuelType === 'diesel' && currency === 'USD' && (
            <Text variant="caption">
              Reference diesel average ${reference.toFixed(2)}
              {unit === 'L' && ' a gallon'}
            </Text>
          )}
        </View>
        <Text variant="title" tabular className="text-brand">
          {quantity === null || totalCost === null
            ? '–'
            : `$${formatAmount(unitPrice(totalCost, quantity), 3)}`}
        </Text>
      </Card>
    </>
  );
}
