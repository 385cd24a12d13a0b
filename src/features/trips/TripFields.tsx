import { useRef, type ReactNode } from 'react';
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
import type { TripForm } from '@/rules/forms/tripForm';
import { innerEnds } from '@/rules/forms/tripTimes';
import { usePro } from '@/state/settings';

import { changeUnit } from './changeUnit';
import type { TripSheet } from './tripSheet';

/** The truck, the times and the odometers. */
export function TripFields({
  form,
  sheet,
}: {
  form: UseFormReturn<TripForm>;
  sheet: TripSheet;
}): ReactNode {
  const { trip, trucks } = sheet;
  const { control, getValues, setValue } = form;
  const unit = odometerUnitIn(sheet, useWatch({ control, name: 'truckId' }));
  const readOnly = !usePro();
  const inner = innerEnds(sheet);
  const [start, end] = [inner.start, inner.end].map((isInner) => ({
    control,
    disabled: readOnly || isInner,
  }));
  const noReading = (isInner: boolean): string | undefined =>
    isInner ? 'None at quarter-end.' : undefined;
  const max = today(trip.timeZone);

  // Most trips end on the day that they start, so the end follows until it has a day of its own.
  const endFollows = useRef(getValues('endDay') === getValues('startDay'));
  function followStart(day: Day): void {
    if (endFollows.current) setValue('endDay', day);
  }

  return (
    <>
      {trip.mode === 'gps' && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="time-outline" size={18} color="muted" />
          <Text variant="note" className="shrink text-soft">
            {formatTimes(trip.startedAt, trip.endedAt ?? trip.startedAt, trip.timeZone)}
          </Text>
        </View>
      )}
      <SelectField
        control={control}
        disabled={readOnly}
        name="truckId"
        label="Truck"
        options={truckOptions(trucks, trip.truckId)}
        onChange={(truckId) => changeUnit(form, trip, unit, odometerUnitIn(sheet, truckId))}
      />
      {trip.mode === 'manual' && (
        <>
          <Columns>
            <DateField
              {...start}
              name="startDay"
              label="Start date"
              max={max}
              onChange={followStart}
            />
            <TimeField {...start} name="startTime" label="Start time" />
          </Columns>
          <Columns>
            <DateField
              {...end}
              name="endDay"
              label="End date"
              max={max}
              onChange={() => (endFollows.current = false)}
            />
            <TimeField {...end} name="endTime" label="End time" />
          </Columns>
        </>
      )}
      <Columns>
        <NumberField
          {...start}
          name="startOdometer"
          label="Start odometer"
          suffix={unit}
          hint={noReading(inner.start)}
        />
        <NumberField
          {...end}
          name="endOdometer"
          label="End odometer"
          suffix={unit}
          hint={noReading(inner.end)}
        />
      </Columns>
    </>
  );
}
