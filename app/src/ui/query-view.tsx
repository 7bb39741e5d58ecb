import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { errorMessage, hasCode } from '../api/errors';
import { useIsOnline } from '../api/online';
import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { NotSaved } from './not-saved';
import { Skeleton } from './skeleton';

interface Props<T> {
  query: Pick<UseQueryResult<T>, 'data' | 'error' | 'isFetching'> & {
    refetch: () => Promise<unknown>;
  };
  skeleton?: ReactElement;
  /** Offered when the server no longer has the thing. */
  whenGone?: ReactNode;
  children: (data: T) => ReactNode;
}

/** A query's data if there is any, even stale, unless the server says that it is gone; otherwise why there is none. */
export function QueryView<T>({
  query,
  skeleton = <Skeleton />,
  whenGone,
  children,
}: Props<T>): ReactNode {
  const isOnline = useIsOnline();
  const retry = (): void => void query.refetch();
  if (hasCode(query.error, 'not_found')) {
    const message = 'It may have been withdrawn, or the link may be incomplete.';
    return <EmptyState title="Not found" message={message} action={whenGone} />;
  }
  if (query.data !== undefined) return children(query.data);
  if (query.error && !isOnline) return <NotSaved />;
  if (query.error && !query.isFetching) {
    return <ErrorState message={errorMessage(query.error)} onRetry={retry} />;
  }
  return skeleton;
}
