import { asksStanding } from '@leads/contract/search/document-filters';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useHasBrand } from './has-brand';
import { activeFilters, nouns, type SearchState } from './search-state';

interface Props {
  state: SearchState;
  onChange: (state: SearchState) => void;
}

export function NoResults({ state, onChange }: Props): ReactElement {
  const [, many] = nouns[state.kind];
  const hasOurs = useHasBrand('ours');
  const hasCompetitor = useHasBrand('competitor');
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
