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
  /** Has the commit bring the review items and status of each part of this trip up to date. */
  recheckHaul(haulId: string): void;
  /** Has the commit bring the review items of this truck's fuel for the quarter up to date. */
  recheckFuel(scope: TruckQuarter): void;
  /** Has the commit tell these readers once it is saved. */
  announce(topic: Topic): void;
}
