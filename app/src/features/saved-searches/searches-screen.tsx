import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useSearches } from '../../api/saved-searches';
import { EmptyState } from '../../ui/empty-state';
import { QueryView } from '../../ui/query-view';
import { Page, Screen } from '../../ui/screen';
import { SearchLists } from './search-lists';

export function SearchesScreen(): ReactElement {
  return (
    <Screen title="Your searches" parent="/search">
      <Page wide>
        <QueryView query={useSearches()}>
          {(searches) =>
            searches.recent.length + searches.saved.length > 0 ? (
              <SearchLists {...searches} />
            ) : (
              <EmptyState
                icon={Bookmark}
                title="No searches yet"
                message="Run a search and it is listed here. Save it to hear of new matches."
              />
            )
          }
        </QueryView>
      </Page>
    </Screen>
  );
}
