import { ProRequired } from '@/rules/refusal';

import type { Change, Topic, TruckQuarter } from './change';
import { queued } from './queue';
import { recheckFuel, recheckHaul } from './recheck';
import { storedEntitlement } from './settings';
import { inTransaction } from './sql';

type Listener = (topics: ReadonlySet<Topic>) => void;

const listeners = new Set<Listener>();

let commits = 0;

/** Tells a reader whether anything has been written since it last read. */
export const commitCount = (): number => commits;

export function onCommit(listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * The one way to write. It checks Pro, does the work and updates the review items that the work
 * touched, all in one transaction, and then tells readers.
 */
export async function commit<T>(
  access: 'pro' | 'free',
  work: (change: Change) => Promise<T>,
): Promise<T> {
  const hauls = new Set<string>();
  const fuel = new Map<string, TruckQuarter>();
  const topics = new Set<Topic>();

  const result = await queued((db) =>
    inTransaction(db, async () => {
      if (access === 'pro' && !(await storedEntitlement(db)).pro) throw new ProRequired();
      const value = await work({
        db,
        announce: (topic) => topics.add(topic),
        recheckHaul(haulId) {
          hauls.add(haulId);
          topics.add('records');
        },
        recheckFuel(scope) {
          fuel.set(`${scope.truckId} ${scope.quarter}`, scope);
          topics.add('records');
        },
      });
      for (const haulId of hauls) await recheckHaul(db, haulId);
      for (const scope of fuel.values()) await recheckFuel(db, scope);
      return value;
    }),
  );

  commits++;
  listeners.forEach((listener) => listener(topics));
  return result;
}
