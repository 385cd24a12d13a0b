import type { ReactNode } from 'react';

import { explain } from '@/actions/explain';
import type { Query } from '@/state/useQuery';

import { FailedState } from './FailedState';
import { LoadingState } from './LoadingState';

interface Props<T> {
  query: Query<T>;
  children?: (data: T) => ReactNode;
}

/** A query's loading and failed states, and its content once it has answered. */
export function Loaded<T>({ query: { data, failure, retry }, children }: Props<T>): ReactNode {
  if (failure) return <FailedState body={explain(failure)} onRetry={retry} />;
  return data === undefined ? <LoadingState /> : children?.(data);
}
