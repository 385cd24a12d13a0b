import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { today } from '@/actions/today';
import {
  Columns,
  DateField,
  Icon,
  NumberField,
  SelectField,
  Text,
  TimeField,
  truckOptions,
} from '@/components';
import { formatTimes, type Day } from '@/rules/days';
import { odometerUnitIn } from '@/rules/forms/formContext';
import { convertStoredRows, hasFixedTimes, type TripForm } from '@/rules/forms/tripForm';
import type { Trip } from '@/rules/records';
import { usePro } from '@/state/settings';

import type { TripSheet } from './tripSheet';

/** The truck, the times and the odometers. */
export function TripFields({
  form,
  sheet,
}: {
  form: UseFormReturn<TripForm>;
  sheet: TripSheet;
}): ReactNode {
  const { trip, haul, trucks } = sheet;
  const { control, getValues, setValue } = form;
  const [truckId, startDay] = useWatch({ control, name: ['truckId', 'startDay'] });
  const unit = odometerUnitIn(sheet, truckId);
  const fixedTimes = hasFixedTimes(haul);
  const field = { control, disabled: !usePro() };
  const date = { ...field, max: today(trip.timeZone) };

  // Where two parts of a split trip meet, nobody read the odometer.
  const odometerOf = (outerPart: Trip = trip): typeof field & { suffix: string; hint?: string } =>
    outerPart.id === trip.id
      ? { ...field, suffix: unit }
      : { ...field, suffix: unit, disabled: true, hint: 'None at quarter-end.' };

  const followTruck = (id: string): void =>
    setValue(
      'segments',
      convertStoredRows(getValues('segments'), trip, unit, odometerUnitIn(sheet, id)),
    );

  // Most trips end on the day that they start.
  function followStartDay(day: Day): void {
    if (getValues('endDay') === startDay) setValue('endDay', day);
  }

  return (
    <>
      {fixedTimes && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="time-outline" size={18} color="muted" />
          <Text variant="note" className="shrink text-soft">
            {formatTimes(trip.startedAt, trip.endedAt ?? trip.startedAt, trip.timeZone)}
          </Text>
        </View>
      )}
      <SelectField
        {...field}
        name="truckId"
        label="Truck"
        options={truckOptions(trucks, trip.truckId)}
        onChange={followTruck}
      />
      {!fixedTimes && (
        <>
          <Columns>
            <DateField {...date} name="startDay" label="Start date" onChange={followStartDay} />
            <TimeField {...field} name="startTime" label="Start time" />
          </Columns>
          <Columns>
            <DateField {...date} name="endDay" label="End date" />
            <TimeField {...field} name="endTime" label="End time" />
          </Columns>
        </>
      )}
      <Columns>
        <NumberField {...odometerOf(haul[0])} name="startOdometer" label="Start odometer" />
        <NumberField
          {...odometerOf(haul[haul.length - 1])}
          name="endOdometer"
          label="End odometer"
        />
      </Columns>
    </>
  );
}
