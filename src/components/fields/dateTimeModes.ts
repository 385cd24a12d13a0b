import {
  clockTimeAt,
  dayAt,
  formatClockTime,
  formatDay,
  instantOf,
  isClockTime,
  isDay,
  type Day,
  type Instant,
} from '@/rules/days';

import type { IconName } from '../base/Icon';
import type { FieldState } from './Bound';
import type { PickerLook } from './PickerBox';

interface Mode {
  icon: IconName;
  isValid: (value: string) => boolean;
  format: (value: string) => string;
  toInstant: (value: string, zone: string) => Instant;
  fromInstant: (at: Instant, zone: string) => string;
}

// A phone's time picker needs a date too. On this one, no clock skips an hour.
const STEADY_DAY = '2025-01-15';

export const DATE_TIME_MODES: Record<'date' | 'time', Mode> = {
  date: {
    icon: 'calendar-outline',
    isValid: isDay,
    format: (day) => formatDay(day, 'year'),
    toInstant: (day, zone) => instantOf(day, '12:00', zone),
    fromInstant: dayAt,
  },
  time: {
    icon: 'time-outline',
    isValid: isClockTime,
    format: formatClockTime,
    toInstant: (time, zone) => instantOf(STEADY_DAY, time, zone),
    fromInstant: clockTimeAt,
  },
};

export interface DateTimeBoxProps extends PickerLook, FieldState<string> {
  mode: keyof typeof DATE_TIME_MODES;
  max?: Day;
}
