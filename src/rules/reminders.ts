import { addDays, dayAt, instantOf, type Instant } from './days';
import { lastDayOf, quarterOf, shiftQuarter, type Quarter } from './quarters';
import type { Settings } from './settings';

/** A year's worth, so that they keep coming while the app stays closed. */
export const QUARTERS_AHEAD = 4;

/** When each of the coming quarter-end reminders is due. */
export function quarterEndReminders(
  settings: Settings,
  now: Instant,
  zone: string,
): { quarter: Quarter; at: Instant }[] {
  if (!settings.quarterEndReminder) return [];
  const current = quarterOf(dayAt(now, zone));
  return Array.from({ length: QUARTERS_AHEAD + 1 }, (_, ahead) => {
    const quarter = shiftQuarter(current, ahead);
    const day = addDays(lastDayOf(quarter), -settings.quarterEndLeadDays);
    return { quarter, at: instantOf(day, settings.reminderTime, zone) };
  })
    .filter(({ at }) => at > now)
    .slice(0, QUARTERS_AHEAD);
}
