import { MINUTE, type Instant } from '../days';
import { isAccurate, type Fix } from './fixes';
import type { Tally } from './tally';

export type Signal = 'searching' | 'good' | 'weak' | 'lost';

const LOST_AFTER = MINUTE;
const SEARCH_FOR = 2 * MINUTE;
// Longer than a red light.
const PARKED_AFTER = 3 * MINUTE;

/** Goes by the last fix's age, because phones stop sending fixes without a word. */
export function signalOf(
  lastFix: Pick<Fix, 'at' | 'accuracyM'> | null,
  startedAt: Instant,
  now: Instant,
): Signal {
  if (!lastFix) return now - startedAt > SEARCH_FOR ? 'lost' : 'searching';
  if (now - lastFix.at > LOST_AFTER) return 'lost';
  return isAccurate(lastFix) ? 'good' : 'weak';
}

export const isParked = ({ last, counted }: Tally): boolean => last.at - counted.at > PARKED_AFTER;
