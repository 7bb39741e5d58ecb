import { boundingBox } from '@leads/contract/geography/bounding-box';
import type { Precision } from '@leads/contract/geography/distance';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMapSettings } from '../../api/map';
import { formatAddress } from '../../ui/format/place';
import { space, themedStyles } from '../../ui/theme';
import type { Destination } from './directions';
import { DirectionsButton } from './directions-button';
import { MapCanvas } from './map-canvas';

/** About how far from its point a record may really be, in metres. */
const doubt: Record<Precision, number> = { exact: 0, street: 600, postal: 2500, town: 4000 };
/** Without streets, only the towns around it say where a point is. */
const reach = { streets: 250, outlines: 10_000 };

/** Where a record is, and the way there. An approximate position is an area, not a dot. */
export function MiniMap({ of: record }: { of: Destination }): ReactElement {
  const styles = useStyles();
  const { data: settings } = useMapSettings();
  const { lat, lon, precision } = record;
  const directions = (
    <View style={styles.directions}>
      <DirectionsButton to={record} />
    </View>
  );
  if (lat === null || lon === null || !precision) return directions;

  const centre = { lat, lon };
  const radiusMeters = doubt[precision];
  const shown = Math.max(radiusMeters, settings?.styleUrl ? reach.streets : reach.outlines);
  const scene = {
    camera: { box: boundingBox(centre, shown) },
    pins: [],
    isStill: true,
    ...(radiusMeters > 0 ? { circle: { centre, radiusMeters } } : { spot: centre }),
  };
  return (
    <>
      <View role="figure" aria-label={`Map of ${formatAddress(record) || 'the site'}`}>
        <MapCanvas scene={scene} style={styles.map} />
      </View>
      {directions}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  map: { height: 180, borderBottomWidth: 1, borderColor: colors.rule },
  directions: { alignItems: 'flex-start', paddingTop: space.md },
}));
