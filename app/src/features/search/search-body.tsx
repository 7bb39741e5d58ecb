import { asksDocuments } from '@leads/contract/search/document-filters';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../api/online';
import { themedStyles } from '../../ui/theme';
import { ResultsMap } from '../map/results-map';
import { useRemember } from '../saved-searches/runs';
import { MapBasis } from './basis';
import { useLocatedSearch } from './near-me';
import { Results } from './results';

const LIST_SHARE = 0.58;
const LEAST_WIDTH_FOR_BOTH = 640;

/** The results as a list, or as a map, which on the desktop stands beside the list. */
export function SearchBody({
  state,
  onChange,
  table,
}: ComponentProps<typeof Results>): ReactElement {
  const styles = useStyles();
  const { search } = useLocatedSearch(state);
  const remember = useRemember();
  const map = useIsOnline() && state.view === 'map' && search && (
    <ResultsMap
      search={{ kinds: [search.kind], query: search.query, filters: search.filters }}
      onOpen={() => remember(state)}
    />
  );
  if (!table && !map) return <Results state={state} onChange={onChange} />;
  if (!table)
    return (
      <>
        {search && asksDocuments(search.filters) && <MapBasis search={search} />}
        {map}
      </>
    );

  // Beside an open result, a small window has room for the list alone.
  const shownMap = table.width >= LEAST_WIDTH_FOR_BOTH && map;
  const width = shownMap ? Math.round(table.width * LIST_SHARE) : table.width;
  return (
    <View style={styles.split}>
      <View style={shownMap ? { width } : styles.fill}>
        <Results state={state} onChange={onChange} table={{ ...table, width }} />
      </View>
      {shownMap && <View style={styles.map}>{shownMap}</View>}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  split: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  map: { flex: 1, borderLeftWidth: 1, borderColor: colors.rule },
}));
