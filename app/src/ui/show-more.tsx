import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from './button';

/** Ends a paged list, for as long as it has another page. */
export function ShowMore({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={query.isFetchNextPageError ? 'More did not load. Retry' : 'Show more'}
      variant="plain"
      busy={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
