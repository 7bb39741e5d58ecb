import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { SearchField } from '../../ui/search-field';
import { useSettled } from '../../ui/settled';

interface Props {
  label: string;
  query: string;
  disabled: boolean;
  onQuery: (query: string) => void;
  onSubmit: (query: string) => void;
}

/** Searches at each pause in typing, and follows `query` when something else changes it. */
export function KeywordField({ label, query, disabled, onQuery, onSubmit }: Props): ReactElement {
  const [unsent, setUnsent] = useState<string>();
  const text = unsent ?? query;
  if (unsent === query) setUnsent(undefined);

  const isDue = useSettled(text) === unsent;
  const send = useEffectEvent(() => onQuery(text));
  useEffect(() => {
    if (isDue) send();
  }, [isDue]);

  return (
    <SearchField
      label={label}
      value={text}
      onChangeText={setUnsent}
      readOnly={disabled}
      aria-disabled={disabled}
      onSubmitEditing={() => onSubmit(text)}
    />
  );
}
