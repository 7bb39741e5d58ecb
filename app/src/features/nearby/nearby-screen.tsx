import { activeStages, targetType } from '@leads/contract/catalogue/vocabulary';
import { metersPer } from '@leads/contract/geography/distance';
import { useIsFocused } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../api/online';
import { useUser } from '../../api/session';
import { Checkbox } from '../../ui/checkbox';
import { EmptyState } from '../../ui/empty-state';
import { useGutter, useIsDesktop } from '../../ui/layout';
import { Page, Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Text } from '../../ui/text';
import { space, themedStyles } from '../../ui/theme';
import { useDevicePosition } from '../map/device-position';
import { PlaceMatch } from '../map/place-match';
import { RadiusChips } from '../map/radius-chips';
import { ResultsMap } from '../map/results-map';
import { ViewSwitch } from '../map/view-switch';
import { useRouteParams, useSetRouteParams } from '../navigation/route-params';
import { usePlaceLookup } from '../search/place-lookup';
import { AddressBox } from './address-box';
import { NearbyList } from './nearby-list';
import { parseNearby, type NearbyParams } from './nearby-params';

const kindChoices = [
  { value: 'all', label: 'All' },
  { value: 'project', label: 'Projects' },
  { value: 'company', label: 'Companies' },
] as const;

export function NearbyScreen(): ReactElement {
  if (useIsOnline()) return <Nearby />;
  return (
    <Screen title="Nearby">
      <Page>
        <EmptyState
          icon={CloudOff}
          title="Nearby needs a connection"
          message="Today and whatever you follow can still be read."
        />
      </Page>
    </Screen>
  );
}

function Nearby(): ReactElement {
  const styles = useStyles();
  const margins = { marginHorizontal: useGutter() };
  const isDesktop = useIsDesktop();
  const isInFront = useIsFocused();
  const { units } = useUser();
  const { address, radiusMeters, kind, isMap, isActiveOnly } = parseNearby(useRouteParams(), units);
  const setParams = useSetRouteParams<NearbyParams>();

  const device = useDevicePosition(!address);
  const lookup = usePlaceLookup(address);
  const centre = address ? lookup.data : device.point;
  const search = centre && {
    kinds: kind === 'all' ? targetType.options : [kind],
    query: '',
    filters: {
      near: { lat: centre.lat, lon: centre.lon },
      radiusMeters,
      stage: isActiveOnly ? activeStages : undefined,
    },
  };

  function lookAt(text: string): void {
    setParams({ address: text || undefined });
    if (!text) device.retry();
  }

  const isFinding = address ? lookup.isPending : !device.problem;
  const advice = device.problem
    ? `${device.problem} Enter an address to see the work around it.`
    : 'Enter a town with its state or province, or a ZIP code.';
  const waiting = (
    <EmptyState
      icon={MapPin}
      title={isFinding ? 'Finding the place…' : 'Where should we look?'}
      message={isFinding ? undefined : advice}
    />
  );
  const map = search ? <ResultsMap search={search} /> : waiting;
  const list = search ? <NearbyList search={search} /> : !isDesktop && waiting;
  const viewSwitch = (
    <ViewSwitch
      isMap={isMap}
      onChange={(toMap) => setParams({ view: toMap ? undefined : 'list' })}
    />
  );

  const side = (
    <>
      <View style={[styles.controls, margins]}>
        <AddressBox
          address={address}
          isNotFound={lookup.data === null}
          isNeeded={isInFront && !!device.problem}
          onSubmit={lookAt}
        />
        <PlaceMatch name={lookup.data?.placeName} lookup={lookup} onChoose={lookAt} />
        {device.point && (
          <Text variant="detail" role="status">
            Around your location
          </Text>
        )}
        <RadiusChips
          meters={radiusMeters}
          onChange={(meters) =>
            setParams({ radius: String(Math.round(meters / metersPer[units])) })
          }
        />
      </View>
      <View style={[styles.kinds, { paddingHorizontal: margins.marginHorizontal }]}>
        <Segmented
          label="Show"
          options={kindChoices}
          value={kind}
          onChange={(chosen) => setParams({ kind: chosen === 'all' ? undefined : chosen })}
        />
        {kind !== 'company' && (
          <Checkbox
            label="Active only"
            checked={isActiveOnly}
            onChange={(isOn) => setParams({ stage: isOn ? 'active' : undefined })}
          />
        )}
      </View>
      <View style={styles.fill}>{isMap && !isDesktop ? map : list}</View>
    </>
  );
  return (
    <View style={styles.split}>
      <View style={isDesktop ? styles.side : styles.fill}>
        <Screen title="Nearby" actions={!isDesktop && viewSwitch}>
          {side}
        </Screen>
      </View>
      {isDesktop && (
        <View role="complementary" aria-label="Map of the results" style={styles.map}>
          {map}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  split: { flex: 1, flexDirection: 'row' },
  side: {
    width: '36%',
    minWidth: 340,
    maxWidth: 480,
    borderRightWidth: 1,
    borderColor: colors.rule,
  },
  fill: { flex: 1 },
  map: { flex: 1, justifyContent: 'center', backgroundColor: colors.wash },
  controls: { gap: space.xs, marginTop: space.sm },
  kinds: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
