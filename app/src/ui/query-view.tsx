import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from './error-state';
import { Skeleton } from './skeleton';

interface Props<T> {
  query: Pick<UseQueryResult<T>, 'data' | 'error' | 'isPaused' | 'isFetching'> & {
    refetch: () => Promise<unknown>;
  };
  skeleton?: ReactElement;
  children: (data: T) => ReactNode;
}

/** A query's data if there is any, even stale; otherwise why there is none. */
export function QueryView<T>({ query, skeleton = <Skeleton />, children }: Props<T>): ReactNode {
  const retry = (): void => void query.refetch();
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    const message = 'This will load when you are connected again.';
    return <ErrorState title="You are offline" message={message} onRetry={retry} />;
  }
  if (query.error && !query.isFetching) {
    return <ErrorState message={query.error.message} onRetry={retry} />;
  }
  return skeleton;
}
