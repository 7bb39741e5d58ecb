import { searchFingerprint } from '@leads/contract/saved-searches/definition';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useIsOnline } from '../../api/online';
import { useSearches } from '../../api/saved-searches';
import { HeaderButton } from '../../ui/header-button';
import type { SearchState } from '../search/search-state';
import { toDefinition } from './definition';
import { SaveSheet } from './save-sheet';

/** Saves the search on screen, or edits it if it is saved already. */
export function SaveButton({ state }: { state: SearchState }): ReactElement {
  const [entry, setEntry] = useState<ComponentProps<typeof SaveSheet>['entry']>();
  const search = toDefinition(state);
  const fingerprint = searchFingerprint(search);
  const saved = useSearches().data?.saved.find(
    (one) => searchFingerprint(one.search) === fingerprint,
  );
  return (
    <>
      <HeaderButton
        label={saved ? 'Saved' : 'Save search'}
        icon={saved ? BookmarkCheck : Bookmark}
        disabled={!useIsOnline()}
        onPress={() => setEntry(saved ?? { search })}
      />
      {entry && <SaveSheet entry={entry} onClose={() => setEntry(undefined)} />}
    </>
  );
}
