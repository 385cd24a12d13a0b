import type { Database } from '@/lib/database';
import type { Quarter } from '@/rules/quarters';

/** What readers can follow. A fix is only `live`, so that it redraws little. */
export type Topic = 'records' | 'settings' | 'live';

export interface TruckQuarter {
  truckId: string;
  quarter: Quarter;
}

/** An open commit. Every function that writes takes one, so nothing is written outside a commit. */
export interface Change {
  db: Database;
  /** Has the commit bring this truck's review items for the quarter up to date. */
  recheck(scope: TruckQuarter): void;
  /** Has the commit tell these readers once it is saved. */
  announce(topic: Topic): void;
}
