import { distanceMeters } from '@leads/contract/geography/distance';
import type { Marker } from '@leads/contract/map/routes';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { MapSearch } from '../../api/map';
import { Button, IconButton } from '../../ui/button';
import { useBorrowedFocus } from '../../ui/focus';
import { Icon } from '../../ui/icon';
import { useIsDesktop } from '../../ui/layout';
import { QueryView } from '../../ui/query-view';
import { useShortcuts } from '../../ui/shortcuts';
import { Skeleton } from '../../ui/skeleton';
import { Text } from '../../ui/text';
import { floatingShadow, radius, space, themedStyles } from '../../ui/theme';
import { approximationOf } from '../projects/address-fact';
import { DirectionsButton } from './directions-button';
import { circleAround, describeCluster, keyOf } from './markers';
import { useNearest } from './nearest';
import { RecordRow } from './record-row';

interface Props {
  marker: Marker;
  search: MapSearch;
  onOpen?: () => void;
}

const chevron = <Icon glyph={ChevronRight} size={16} color="quietInk" />;

/** What a pressed marker stands for: one record, or all that share its point. */
export function MarkerCard({
  marker,
  search,
  onOpen,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const { record } = marker;
  useShortcuts({ Escape: onClose });
  return (
    <View
      ref={useBorrowedFocus(keyOf(marker))}
      tabIndex={-1}
      role="dialog"
      aria-label="Chosen pin"
      onAccessibilityEscape={onClose}
      style={[styles.card, isDesktop && styles.narrow]}
    >
      <View style={styles.bar}>
        <Text variant="heading" color="quietInk" aria-live="polite" style={styles.grow}>
          {record?.kind ?? `${describeCluster(marker)} here`}
        </Text>
        <IconButton label="Close card" icon={X} onPress={onClose} />
      </View>
      <ScrollView key={keyOf(marker)} contentContainerStyle={styles.content}>
        {record ? (
          <>
            <RecordRow
              record={record}
              centre={search.filters.near}
              trailing={chevron}
              onPress={onOpen}
            />
            <View style={styles.foot}>
              <Text variant="detail" color="quietInk" style={styles.grow}>
                {approximationOf(record) ?? record.address}
              </Text>
              <DirectionsButton to={record} variant="plain" />
            </View>
          </>
        ) : (
          <Members marker={marker} search={search} onOpen={onOpen} />
        )}
      </ScrollView>
    </View>
  );
}

function Members({ marker, search, onOpen }: Props): ReactElement {
  const { near, radiusMeters: reach = Infinity } = search.filters;
  const { centre, radiusMeters } = circleAround(marker.bounds);
  const nearest = useNearest({
    ...search,
    filters: { ...search.filters, near: centre, radiusMeters },
  });
  // The spot's own circle took the place of the search's, and may reach just past it.
  const isInReach = (lat: number | null, lon: number | null): boolean =>
    !near || distanceMeters(near, { lat: lat ?? centre.lat, lon: lon ?? centre.lon }) <= reach;
  return (
    <QueryView query={nearest} skeleton={<Skeleton rows={2} />}>
      {({ items }) => (
        <>
          {items
            .filter(({ lat, lon }) => isInReach(lat, lon))
            .map((item) => (
              <RecordRow
                key={item.kind + item.id}
                record={item}
                centre={near}
                trailing={chevron}
                onPress={onOpen}
              />
            ))}
          {nearest.hasMore && (
            <Button
              label="Show more"
              variant="plain"
              busy={nearest.isFetching}
              onPress={nearest.loadMore}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    // Clear of the map's credits and Mapbox's logo, which must stay in view.
    bottom: space.xxl,
    maxHeight: '60%',
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.sheet,
    backgroundColor: colors.ground,
    boxShadow: floatingShadow,
    outlineWidth: 0,
  },
  narrow: { maxWidth: 400 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  content: { paddingHorizontal: space.lg },
  foot: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
  grow: { flex: 1 },
}));
