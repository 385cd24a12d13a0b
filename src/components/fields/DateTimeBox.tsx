import type { ReactNode } from 'react';

import { now, timeZone } from '@/lib/clock';
import { instantOf } from '@/rules/days';

import { pickDateTime } from '../pickers/pickDateTime';
import { DATE_TIME_MODES, type DateTimeBoxProps } from './dateTimeModes';
import { PickerBox } from './PickerBox';

export function DateTimeBox({ mode, max, value, ...field }: DateTimeBoxProps): ReactNode {
  const { icon, isValid, format, toInstant, fromInstant } = DATE_TIME_MODES[mode];

  async function pick(): Promise<string | undefined> {
    const zone = timeZone();
    const picked = await pickDateTime(field.label, {
      mode,
      value: new Date(isValid(value) ? toInstant(value, zone) : now()),
      maximumDate: max ? new Date(instantOf(max, '23:59', zone)) : undefined,
      timeZoneName: zone,
    });
    return picked && fromInstant(picked.getTime(), zone);
  }

  return (
    <PickerBox
      {...field}
      icon={icon}
      shown={isValid(value) ? format(value) : undefined}
      pick={pick}
    />
  );
}
