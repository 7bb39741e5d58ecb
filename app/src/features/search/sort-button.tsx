import type { SearchSort } from '@leads/contract/search/request';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { activeSort, sortChoices, sortLabels, type SearchState } from './search-state';

interface Props {
  state: SearchState;
  disabled: boolean;
  onSort: (sort: SearchSort) => void;
}

export function SortButton({ state, disabled, onSort }: Props): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const current = activeSort(state);
  const choices = sortChoices(state);
  if (choices.length < 2) return null;
  return (
    <>
      <Button
        label={sortLabels[current]}
        aria-label={`Sort: ${sortLabels[current]}`}
        icon={ArrowUpDown}
        variant="plain"
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Sheet title="Sort by" onClose={() => setIsOpen(false)}>
          {choices.map((sort) => (
            <Row
              key={sort}
              aria-pressed={sort === current}
              accessibilityState={{ selected: sort === current }}
              trailing={sort === current && <Icon glyph={Check} color="accent" />}
              onPress={() => {
                setIsOpen(false);
                onSort(sort);
              }}
            >
              <Text bold={sort === current}>{sortLabels[sort]}</Text>
            </Row>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginLeft: 'auto', marginRight: -space.sm } });
