import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { object } from 'yup';

import { confirmByTouch } from '@/lib/haptics';
import type { DistanceUnit, Tenths } from '@/rules/amounts';
import { formatOdometer } from '@/rules/format';
import { odometerSchema } from '@/rules/forms/tripForm';

import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { ChipButton } from '../buttons/ChipButton';
import { useTask } from '../feedback/useTask';
import { NumberField } from '../fields/TextField';
import { useDismissGuard } from '../overlay/dismissal';

interface Props {
  act: 'Start' | 'Stop';
  unit: DistanceUnit;
  /** Offered, never filled in: a reading that nobody checked would hide missing miles. */
  lastKnown?: Tenths | null;
  atStart?: Tenths | null;
  /** Gets the reading as typed, which is empty when skipped. */
  onDone: (reading: string) => Promise<void>;
}

/** The question that Start and Stop both ask. */
export function OdometerForm({
  act,
  unit,
  lastKnown = null,
  atStart = null,
  onDone,
}: Props): ReactNode {
  const task = useTask();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: yupResolver(object({ reading: odometerSchema(unit, atStart) })),
    defaultValues: { reading: '' },
  });
  useDismissGuard(formState.isDirty);

  const finish = (reading: string): Promise<void> =>
    task.run(`The trip didn't ${act.toLowerCase()}`, () => onDone(reading).then(confirmByTouch));

  return (
    <>
      <View>
        <NumberField
          control={control}
          name="reading"
          label={act === 'Start' ? 'Start odometer' : 'End odometer'}
          suffix={unit}
          hint={
            atStart === null
              ? 'Auditors check your miles against it.'
              : `It read ${formatOdometer(atStart)} at the start. If that is wrong, skip this and correct both on the next screen.`
          }
        />
        {lastKnown !== null && (
          <View className="-mb-2 items-start">
            <ChipButton
              label={`Use last reading: ${formatOdometer(lastKnown)}`}
              onPress={() =>
                setValue('reading', formatOdometer(lastKnown), { shouldValidate: true })
              }
            />
          </View>
        )}
      </View>
      <ButtonRow>
        <Button
          variant="outline"
          label="Skip odometer"
          disabled={task.busy}
          onPress={() => finish('')}
        />
        <Button
          label={`${act} Trip`}
          busy={task.busy}
          onPress={handleSubmit(({ reading }) => finish(reading))}
        />
      </ButtonRow>
    </>
  );
}
