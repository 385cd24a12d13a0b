import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { ClockTime, Day } from '@/rules/days';

import { Bound, type Binding } from './Bound';
import { DateTimeBox } from './DateTimeBox';
import type { PickerLook } from './PickerBox';

/** The picker offers no day after `max`. In a browser one can still be typed, or the day emptied. */
export function DateField<Form extends FieldValues>(
  props: PickerLook & Binding<Day, Form> & { max?: Day },
): ReactNode {
  return (
    <Bound<Day, Form> to={props}>
      {(state) => <DateTimeBox mode="date" {...props} {...state} />}
    </Bound>
  );
}

export function TimeField<Form extends FieldValues>(
  props: PickerLook & Binding<ClockTime, Form>,
): ReactNode {
  return (
    <Bound<ClockTime, Form> to={props}>
      {(state) => <DateTimeBox mode="time" {...props} {...state} />}
    </Bound>
  );
}
