import { DateTime, Duration } from 'luxon';

import { zoneNamed } from './zones';

/** A calendar date, `2026-12-17`. It belongs to no time zone. */
export type Day = string;
/** A time on the wall clock, `18:00`. */
export type ClockTime = string;
/** Milliseconds since 1970. */
export type Instant = number;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

/** In the order that `Settings.reminderDay` counts them. */
export const WEEKDAYS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

// The phone's language must not change the digits or calendar of a stored date.
const locale = 'en-US';
const inZone = (at: Instant, zone: string): DateTime =>
  DateTime.fromMillis(at, { zone: zoneNamed(zone), locale });
const onCalendar = (iso: string): DateTime => DateTime.fromISO(iso, { zone: 'utc', locale });

export const dayAt = (at: Instant, zone: string): Day => inZone(at, zone).toFormat('yyyy-MM-dd');
export const clockTimeAt = (at: Instant, zone: string): ClockTime =>
  inZone(at, zone).toFormat('HH:mm');
export const instantOf = (day: Day, time: ClockTime, zone: string): Instant =>
  DateTime.fromISO(`${day}T${time}`, { zone: zoneNamed(zone), locale }).toMillis();

export const isDay = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && onCalendar(text).isValid;
export const isClockTime = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
export const addDays = (day: Day, days: number): Day =>
  onCalendar(day).plus({ days }).toFormat('yyyy-MM-dd');
export const daysBetween = (from: Day, to: Day): number =>
  onCalendar(to).diff(onCalendar(from), 'days').days;

const DAY_STYLES = { short: 'MMM d', weekday: 'EEE, MMM d', year: 'MMM d, yyyy' };

/** `Dec 17`, `Thu, Dec 17` or `Dec 17, 2026`. */
export const formatDay = (day: Day, style: keyof typeof DAY_STYLES = 'short'): string =>
  onCalendar(day).toFormat(DAY_STYLES[style]);

/** `6:00 PM`. */
export const formatClockTime = (time: ClockTime): string => onCalendar(time).toFormat('h:mm a');
export const formatTime = (at: Instant, zone: string): string =>
  formatClockTime(clockTimeAt(at, zone));

/** `Dec 15, 7:14 AM to 7:52 AM`. */
export function formatTimes(from: Instant, to: Instant, zone: string): string {
  const withDay = (at: Instant): string => `${formatDay(dayAt(at, zone))}, ${formatTime(at, zone)}`;
  const sameDay = dayAt(from, zone) === dayAt(to, zone);
  return `${withDay(from)} to ${sameDay ? formatTime(to, zone) : withDay(to)}`;
}

/** `2026-12-17T06:42:00-06:00`. */
export const formatTimestamp = (at: Instant, zone: string): string =>
  inZone(at, zone).toFormat("yyyy-MM-dd'T'HH:mm:ssZZ");

/** `1:58:12`. */
export function formatElapsed(ms: number): string {
  const elapsed = Math.max(0, ms);
  // A Duration would format through Intl.NumberFormat, which Hermes has only in part.
  return `${Math.floor(elapsed / HOUR)}:${inZone(elapsed, 'utc').toFormat('mm:ss')}`;
}

/** `38 minutes`, `2 hours 5 minutes` or `3 days 4 hours`. */
export function formatSpan(ms: number): string {
  const span = Duration.fromObject({ minutes: Math.max(1, Math.round(ms / MINUTE)) }, { locale });
  return Object.entries(span.shiftTo('days', 'hours', 'minutes').toObject())
    .filter(([, count]) => count > 0)
    .slice(0, 2)
    .map(([units, count]) => `${count} ${count === 1 ? units.slice(0, -1) : units}`)
    .join(' ');
}
