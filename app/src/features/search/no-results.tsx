import type { Point } from '@leads/contract/geography/distance';
import { asksStanding } from '@leads/contract/search/document-filters';
import FileSearch from 'lucide-react-native/icons/file-search';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useSearch } from '../../api/search';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useSubmitSearch } from '../saved-searches/runs';
import { useHasBrand } from './has-brand';
import { activeFilters, insideDocuments, nouns, toSearch, type SearchState } from './search-state';
import { formatTotal } from './total';

interface Props {
  state: SearchState;
  /** The device's position, for a search near it. */
  here: Point | undefined;
  onChange: (state: SearchState) => void;
}

export function NoResults({ state, here, onChange }: Props): ReactElement {
  const [, many] = nouns[state.kind];
  const hasOurs = useHasBrand('ours');
  const hasCompetitor = useHasBrand('competitor');
  const submit = useSubmitSearch();
  // A brand or a section number is in no title, and "no match" would be the wrong answer for it.
  const inside = insideDocuments(state);
  const found = useSearch(inside && toSearch(inside, here));
  if (inside && found.data?.total && !found.isPlaceholderData) {
    return (
      <EmptyState
        icon={FileSearch}
        title="Found inside documents"
        message={`No title or description says “${inside.filters.phrase}”, but documents do.`}
        action={
          <Button
            label={`Show ${formatTotal('project', found.data)}`}
            variant="filled"
            onPress={() => {
              onChange(inside);
              submit(inside);
            }}
          />
        }
      />
    );
  }
  if (hasOurs === false && asksStanding(activeFilters(state))) {
    return (
      <EmptyState
        title="Which products are yours?"
        message="List your brands and your competitors, and every specification is checked for them."
        action={<Button label="Add your products" variant="filled" href="/products" />}
      />
    );
  }
  if (hasCompetitor === false && activeFilters(state).opportunity === 'competitor') {
    return (
      <EmptyState
        title="Who are your competitors?"
        message="List them, and this shows the projects that specify them and not you."
        action={<Button label="Add competitors" variant="filled" href="/products" />}
      />
    );
  }
  if (state.nearMe || Object.values(activeFilters(state)).some(Boolean)) {
    return (
      <EmptyState
        icon={SearchX}
        title={`No ${many} match`}
        message="Remove a filter or two to see more."
        action={
          <Button
            label="Clear filters"
            onPress={() => onChange({ ...state, filters: {}, nearMe: undefined })}
          />
        }
      />
    );
  }
  if (state.query.trim()) {
    const kind = state.kind === 'project' ? 'company' : 'project';
    return (
      <EmptyState
        icon={SearchX}
        title={`No ${many} match`}
        message="Every word must match. Check the spelling, or try fewer words."
        action={
          <Button
            label={`Look in ${nouns[kind][1]}`}
            onPress={() => onChange({ ...state, kind })}
          />
        }
      />
    );
  }
  return (
    <EmptyState
      title={`No ${many} yet`}
      message="They appear here as soon as your provider loads them."
    />
  );
}
