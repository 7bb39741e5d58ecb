import type { SearchSort } from '@leads/contract/search/request';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChoiceButton } from '../../ui/choice-button';
import { space } from '../../ui/theme';
import { activeSort, sortChoices, sortLabels, type SearchState } from './search-state';

interface Props {
  state: SearchState;
  disabled: boolean;
  onSort: (sort: SearchSort) => void;
}

export function SortButton({ state, disabled, onSort }: Props): ReactElement | null {
  const choices = sortChoices(state);
  if (choices.length < 2) return null;
  return (
    <ChoiceButton
      title="Sort by"
      name="Sort"
      options={choices.map((value) => ({ value, label: sortLabels[value] }))}
      value={activeSort(state)}
      onChange={onSort}
      icon={ArrowUpDown}
      variant="plain"
      disabled={disabled}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginLeft: 'auto', marginRight: -space.sm } });
