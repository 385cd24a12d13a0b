import { string, type StringSchema } from 'yup';

import { clockTimeAt, dayAt, isDay, type ClockTime, type Day } from '../days';
import { firstDayOf, quarterOf, shiftQuarter } from '../quarters';
import type { Trip } from '../records';
import { clockTime, pastDay } from './fields';

export interface TripTimes {
  startDay: Day;
  startTime: ClockTime;
  endDay: Day;
  endTime: ClockTime;
}

export function timesOf({ day, startedAt, endedAt, timeZone }: Trip): TripTimes {
  const end = endedAt ?? startedAt;
  return {
    startDay: day,
    startTime: clockTimeAt(startedAt, timeZone),
    endDay: dayAt(end, timeZone),
    endTime: clockTimeAt(end, timeZone),
  };
}

/** A trip, with every stored part of it in order. `haul` is empty until the trip is saved. */
export interface TripInHaul {
  trip: Trip;
  haul: Trip[];
}

/** The ends at which a trip meets another part of itself. Those stay at midnight, and have no odometer. */
export const innerEnds = ({ trip, haul }: TripInHaul): { start: boolean; end: boolean } => ({
  start: haul.some((part) => part.startedAt < trip.startedAt),
  end: haul.some((part) => part.startedAt > trip.startedAt),
});

/** The times that a form can't change: those that GPS recorded, and those at an inner end. */
export function fixedTimes(whole: TripInHaul): Partial<TripTimes> {
  const { startDay, startTime, endDay, endTime } = timesOf(whole.trip);
  const { start, end } = whole.trip.mode === 'gps' ? { start: true, end: true } : innerEnds(whole);
  return { ...(start && { startDay, startTime }), ...(end && { endDay, endTime }) };
}

const endsAfterQuarters = ({ startDay, endDay, endTime }: TripTimes, count: number): boolean =>
  isDay(startDay) &&
  `${endDay} ${endTime}` > `${firstDayOf(shiftQuarter(quarterOf(startDay), count))} 00:00`;

export const crossesQuarterEnd = (times: TripTimes): boolean => endsAfterQuarters(times, 1);

export function timeFields(
  times: TripTimes,
  { trip, haul, today }: TripInHaul & { today: Day },
): Record<keyof TripTimes, StringSchema<string>> {
  if (trip.mode === 'gps') {
    const unchecked = string().defined();
    return { startDay: unchecked, startTime: unchecked, endDay: unchecked, endTime: unchecked };
  }
  const day = pastDay(today).test(
    'quarter',
    'This part must stay in its own quarter.',
    () =>
      haul.length < 2 || (quarterOf(times.startDay) === trip.quarter && !crossesQuarterEnd(times)),
  );
  const backwards = "Can't be before the start.";
  return {
    startDay: day,
    startTime: clockTime(),
    endDay: day
      .test('order', backwards, (endDay) => endDay >= times.startDay)
      .test(
        'length',
        'A trip can run over only one quarter-end.',
        () => !endsAfterQuarters(times, 2),
      ),
    endTime: clockTime().test(
      'order',
      backwards,
      (endTime) => times.endDay !== times.startDay || endTime >= times.startTime,
    ),
  };
}
