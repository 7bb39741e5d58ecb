import type { TargetType } from '@leads/contract/catalogue/vocabulary';
import type { Marker } from '@leads/contract/map/routes';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { plural } from '../../ui/format/count';
import { Text } from '../../ui/text';
import { radius, size, space, themedStyles } from '../../ui/theme';
import { nouns } from '../search/search-state';

interface Props {
  kinds: TargetType[];
  query: UseQueryResult<Marker[]>;
}

/** Says what each pin means, and how many records the markers in view stand for. */
export function MapKey({ kinds, query }: Props): ReactElement {
  const styles = useStyles();
  const { data: markers } = query;
  if (!markers) {
    const hasFailed = query.isError && !query.isFetching;
    return (
      <View role="status" style={styles.key}>
        <Text variant="detail">{hasFailed ? 'The pins did not load.' : 'Loading the map…'}</Text>
        {hasFailed && <Button label="Retry" variant="plain" onPress={() => void query.refetch()} />}
      </View>
    );
  }
  return (
    <View role="status" aria-label="On the map" style={styles.key}>
      {kinds.map((kind) => {
        const [one, many] = nouns[kind];
        const count = markers.reduce((sum, marker) => sum + marker[many], 0);
        return (
          <View key={kind} style={styles.entry}>
            <View style={styles[kind]} />
            <Text variant="detail" bold>
              {plural(count, one, many)}
            </Text>
          </View>
        );
      })}
      <Text variant="detail" color="quietInk">
        in view
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  key: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    margin: space.sm,
    marginRight: size.target + space.xl,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
    backgroundColor: colors.ground,
    pointerEvents: 'box-none',
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  project: { width: 10, height: 10, backgroundColor: colors.accent },
  company: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.ink },
}));
