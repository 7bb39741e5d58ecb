import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactElement } from 'react';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useSubmitSearch } from '../saved-searches/runs';
import { insideDocuments, type SearchState } from './search-state';

interface Props {
  state: SearchState;
  onChange: (state: SearchState) => void;
}

/** Offers to look for the typed words inside documents instead. */
export function PhraseOffer({ state, onChange }: Props): ReactElement | null {
  const submit = useSubmitSearch();
  const next = insideDocuments(state);
  if (!next) return null;
  return (
    <Row
      leading={<Icon glyph={FileSearch} size={18} color="accent" />}
      onPress={() => {
        onChange(next);
        submit(next);
      }}
    >
      <Text variant="label" color="accent" numberOfLines={1}>
        Look inside documents for “{next.filters.phrase}”
      </Text>
    </Row>
  );
}
