import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { commitCount, onCommit } from '@/ledger/commit';
import { queued } from '@/ledger/queue';
import type { Database } from '@/lib/database';

import { keepUnchanged } from './keepUnchanged';

export interface Query<T> {
  /** Undefined until the first answer. While a newer answer is on its way, the last one stays. */
  data?: T;
  failure?: unknown;
  retry: () => void;
}

/**
 * Reads from the ledger, and again after each commit that changes records, while the screen is in
 * sight. The arguments and the answer are plain data.
 */
export function useQuery<Args extends unknown[], T>(
  query: (db: Database, ...args: Args) => Promise<T>,
  ...args: Args
): Query<T> {
  const [answer, setAnswer] = useState<Omit<Query<T>, 'retry'>>({});
  const asked = useRef('');
  const waiting = useRef(false);
  const key = JSON.stringify(args);

  // The queue answers in order, so an old answer never lands on a newer one.
  const read = useCallback(() => {
    asked.current = `${commitCount()} ${key}`;
    waiting.current = true;
    queued((db) => {
      waiting.current = false;
      return query(db, ...(JSON.parse(key) as Args));
    }).then(
      (fresh) =>
        setAnswer((last) => {
          const data = keepUnchanged(last.data, fresh);
          return data === last.data && !last.failure ? last : { data };
        }),
      (failure: unknown) => {
        waiting.current = false;
        setAnswer((last) => ({ ...last, failure }));
      },
    );
  }, [query, key]);

  useFocusEffect(
    useCallback(() => {
      if (asked.current !== `${commitCount()} ${key}`) read();
      // A read that is still waiting its turn will see this commit too.
      return onCommit((topics) => topics.has('records') && !waiting.current && read());
    }, [read, key]),
  );

  return { ...answer, retry: read };
}
