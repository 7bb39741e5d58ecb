import { asksStanding } from '@leads/contract/search/document-filters';
import type { SearchFilters } from '@leads/contract/search/request';
import type { Coverage } from '@leads/contract/search/routes';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBrands } from '../../api/brands';
import { useSearch, type Search } from '../../api/search';
import { joinFacts } from '../../ui/format/line';
import { useGutter } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { formatCoverage } from './coverage';

interface Props {
  filters: SearchFilters;
  coverage: Coverage;
}

/** What the results rest on, so that a short list is not taken for a quiet market. */
export function Basis({ filters, coverage }: Props): ReactElement {
  const isApplying = useBrands().data?.isApplying && asksStanding(filters);
  return (
    <Text variant="detail" color="quietInk" style={styles.basis}>
      {joinFacts(formatCoverage(coverage), isApplying && 'Still applying changes to your products')}
    </Text>
  );
}

/** Above a map that has no list beside it. */
export function MapBasis({ search }: { search: Search }): ReactElement {
  const coverage = useSearch(search).data?.coverage;
  return (
    <View style={[styles.aboveMap, { paddingHorizontal: useGutter() }]}>
      {coverage && <Basis filters={search.filters} coverage={coverage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  basis: { paddingTop: space.sm, paddingBottom: space.xs },
  aboveMap: { paddingBottom: space.sm },
});
