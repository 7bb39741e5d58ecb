import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useBrands } from '../../api/brands';
import { useIsOnline } from '../../api/online';
import { useUser } from '../../api/session';
import { Button } from '../../ui/button';
import { RemovableChip } from '../../ui/chip';
import { useGutter, useIsDesktop } from '../../ui/layout';
import { Segmented } from '../../ui/segmented';
import { space, themedStyles } from '../../ui/theme';
import { useSubmitSearch } from '../saved-searches/runs';
import { FilterSheet } from './filter-sheet';
import { summariseFilters } from './filter-summary';
import { KeywordField } from './keyword-field';
import { nouns, type SearchState } from './search-state';
import { SortButton } from './sort-button';

const kinds = [
  { value: 'project', label: 'Projects' },
  { value: 'company', label: 'Companies' },
] as const;

interface Props {
  state: SearchState;
  onChange: (state: SearchState) => void;
}

export function SearchControls({ state, onChange }: Props): ReactElement {
  const styles = useStyles();
  const gutter = useGutter();
  const isDesktop = useIsDesktop();
  const [isFiltering, setIsFiltering] = useState(false);
  const isOffline = !useIsOnline();
  const submitSearch = useSubmitSearch();
  function submit(next: SearchState): void {
    onChange(next);
    if (!isOffline) submitSearch(next);
  }
  const filters = summariseFilters(state, useUser().units, useBrands().data?.items);
  const chips = filters.map(({ label, without }) => (
    <RemovableChip
      key={label}
      label={label}
      disabled={isOffline}
      onRemove={() => onChange(without)}
    />
  ));
  return (
    <View>
      <View style={[styles.bar, { marginHorizontal: gutter }]}>
        <View style={[styles.keyword, isOffline && styles.disabled]}>
          <KeywordField
            label={`Search ${nouns[state.kind][1]}`}
            query={state.query}
            onQuery={(query) => onChange({ ...state, query })}
            onSubmit={(query) => submit({ ...state, query })}
            disabled={isOffline}
          />
        </View>
        <Button
          label={filters.length > 0 ? `Filters (${filters.length})` : 'Filters'}
          icon={SlidersHorizontal}
          disabled={isOffline}
          onPress={() => setIsFiltering(true)}
          style={styles.filters}
        />
      </View>
      {chips.length > 0 &&
        (isDesktop ? (
          <View style={[styles.chips, styles.wrapped, { paddingHorizontal: gutter }]}>{chips}</View>
        ) : (
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={[styles.chips, { paddingHorizontal: gutter }]}
          >
            {chips}
          </ScrollView>
        ))}
      <View style={[styles.views, { marginHorizontal: gutter }]}>
        <Segmented
          label="Search for"
          options={kinds}
          value={state.kind}
          disabled={isOffline}
          onChange={(kind) => onChange({ ...state, kind })}
        />
        <SortButton
          state={state}
          disabled={isOffline}
          onSort={(sort) => onChange({ ...state, sort })}
        />
      </View>
      {isFiltering && (
        <FilterSheet
          state={state}
          onClose={(next) => {
            setIsFiltering(false);
            if (next) submit(next);
          }}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  keyword: { flexGrow: 1, flexBasis: 160 },
  disabled: { opacity: 0.4 },
  filters: { paddingHorizontal: space.md },
  chips: { flexDirection: 'row', columnGap: space.sm, paddingTop: space.xs },
  wrapped: { flexWrap: 'wrap' },
  views: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
