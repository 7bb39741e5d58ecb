import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useSearches } from '../../api/saved-searches';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Page, Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { useRouteParams } from '../navigation/route-params';
import { toState } from './definition';
import { useRerun } from './runs';

/** What an alert opens. It passes on to the Search tab as soon as the search is known. */
export function SavedSearchScreen(): ReactElement {
  const { id } = useRouteParams<{ id: string }>();
  const query = useSearches();
  const search = query.data?.saved.find((entry) => entry.id === id)?.search;
  const rerun = useRerun();
  const open = useEffectEvent(() => search && rerun(toState(search)));
  const isKnown = !!search;
  useEffect(() => {
    if (isKnown) open();
  }, [isKnown]);

  return (
    <Screen title="Saved search" parent="/search">
      <Page>
        <QueryView query={query}>
          {() =>
            isKnown || query.isFetching ? (
              <Skeleton />
            ) : (
              <EmptyState
                title="This search is no longer saved"
                action={<Button label="Your searches" href="/searches" />}
              />
            )
          }
        </QueryView>
      </Page>
    </Screen>
  );
}
