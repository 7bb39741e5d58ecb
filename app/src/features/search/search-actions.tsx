import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { HeaderButton } from '../../ui/header-button';
import { ExportResults } from '../exports/export-buttons';
import { SaveButton } from '../saved-searches/save-button';
import { useLocatedSearch } from './near-me';
import { isBlank, type SearchState } from './search-state';

export function SearchActions({ state }: { state: SearchState }): ReactElement {
  return (
    <>
      {!isBlank(state) && <SaveButton state={state} />}
      <HeaderButton label="Your searches" icon={History} href="/searches" />
      <ExportResults search={useLocatedSearch(state).search} />
    </>
  );
}
