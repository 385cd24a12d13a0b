import { Settings } from 'luxon';

import type { Instant } from '@/rules/days';

/** Stops the app's clock at a time, or with null lets it run again. */
export function setClock(at: Instant | null): void {
  Settings.now = () => at ?? Date.now();
}
