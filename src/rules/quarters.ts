import { addDays, dayAt, daysBetween, formatDay, instantOf, type Day, type Instant } from './days';
import { countOf } from './format';

/** `2026-Q4`. Quarters sort as text. */
export type Quarter = string;

const yearOf = (quarter: Quarter): number => Number(quarter.slice(0, 4));
const numberOf = (quarter: Quarter): number => Number(quarter.slice(6));

export const quarterOf = (day: Day): Quarter =>
  `${day.slice(0, 4)}-Q${Math.ceil(Number(day.slice(5, 7)) / 3)}`;

export function shiftQuarter(quarter: Quarter, by: number): Quarter {
  const count = yearOf(quarter) * 4 + numberOf(quarter) - 1 + by;
  return `${Math.floor(count / 4)}-Q${(count % 4) + 1}`;
}

export const firstDayOf = (quarter: Quarter): Day =>
  `${yearOf(quarter)}-${String(numberOf(quarter) * 3 - 2).padStart(2, '0')}-01`;

export const lastDayOf = (quarter: Quarter): Day =>
  addDays(firstDayOf(shiftQuarter(quarter, 1)), -1);

/** The first midnight after `at` that begins a quarter in `zone`. */
export const nextQuarterStart = (at: Instant, zone: string): Instant =>
  instantOf(firstDayOf(shiftQuarter(quarterOf(dayAt(at, zone)), 1)), '00:00', zone);

/** A return is due in the month after its quarter ends. Null in the other months. */
export function quarterDue(today: Day): Quarter | null {
  const quarter = quarterOf(today);
  return firstDayOf(quarter).startsWith(today.slice(0, 7)) ? shiftQuarter(quarter, -1) : null;
}

/** `Q4 2026`. */
export const formatQuarter = (quarter: Quarter): string =>
  `Q${numberOf(quarter)} ${yearOf(quarter)}`;

/** `Oct 1 – Dec 31`. */
export const formatQuarterDays = (quarter: Quarter): string =>
  `${formatDay(firstDayOf(quarter))} – ${formatDay(lastDayOf(quarter))}`;

/** `13 days left`. */
export function timeLeftIn(quarter: Quarter, today: Day): string {
  const days = daysBetween(today, lastDayOf(quarter));
  if (days < 0) return 'Quarter ended';
  return days === 0 ? 'Ends today' : `${countOf(days, 'day')} left`;
}
