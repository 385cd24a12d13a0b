import type { Database } from '@/lib/database';
import type { Instant } from '@/rules/days';
import type { Place } from '@/rules/records';

import type { Change } from './change';
import { one, put, run } from './sql';

/** A hop near a line that is waiting to be confirmed. It is the trip's mark for retry. */
export interface BorderCheck extends Place {
  tripId: string;
  at: Instant;
  miles: number;
  tries: number;
}

/** Least tried first, so that one the service always refuses can't hold up the rest. */
export const nextBorderCheck = (db: Database): Promise<BorderCheck | null> =>
  one<BorderCheck>(db, 'SELECT * FROM borderChecks ORDER BY tries, at DESC LIMIT 1');

export const addBorderCheck = ({ db }: Change, check: BorderCheck): Promise<void> =>
  put(db, 'borderChecks', { ...check }, 'tripId, at');

export const postponeBorderCheck = ({ db }: Change, { tripId, at }: BorderCheck): Promise<void> =>
  run(db, 'UPDATE borderChecks SET tries = tries + 1 WHERE tripId = ? AND at = ?', tripId, at);

export const removeBorderCheck = ({ db }: Change, { tripId, at }: BorderCheck): Promise<void> =>
  run(db, 'DELETE FROM borderChecks WHERE tripId = ? AND at = ?', tripId, at);
