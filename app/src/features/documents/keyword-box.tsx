import { useEffect, useEffectEvent, useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { SearchField } from '../../ui/search-field';

const TYPING_PAUSE_MS = 350;

interface Props {
  ref?: Ref<TextInput>;
  label: string;
  query: string;
  onSearch: (query: string) => void;
  /** For Enter on a query that has been searched already. The box then keeps the focus. */
  onRepeat?: () => void;
}

/** Searches when the typing pauses, and at once on Enter or when cleared. */
export function KeywordBox({ query, onSearch, onRepeat, ...props }: Props): ReactElement {
  const [draft, setDraft] = useState({ over: query, text: query });
  if (draft.over !== query) {
    setDraft({ over: query, text: draft.text.trim() === query ? draft.text : query });
  }
  const typed = draft.text.trim();
  const search = useEffectEvent(onSearch);

  useEffect(() => {
    if (typed === query) return;
    const timer = setTimeout(() => search(typed), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed, query]);

  return (
    <SearchField
      {...props}
      value={draft.text}
      onChangeText={(text) => setDraft({ over: query, text })}
      onSubmitEditing={() => (typed === query ? onRepeat?.() : onSearch(typed))}
      blurOnSubmit={!onRepeat}
    />
  );
}
