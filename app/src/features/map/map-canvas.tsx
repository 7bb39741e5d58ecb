import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { MapEvent, Scene } from '../../../map/scene';
import { useMapSettings } from '../../api/map';
import { MapSurface } from '../../platform/map-surface';
import { useIsDark } from '../../ui/color-scheme';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { themedStyles, useColors } from '../../ui/theme';

interface Props {
  /** Missing until it is known where to look. */
  scene: Omit<Scene, 'colors' | 'styleUrl'> | undefined;
  onEvent?: (event: MapEvent) => void;
  style: StyleProp<ViewStyle>;
}

/** The app's one map, whichever library draws it. Children float over it. */
export function MapCanvas({
  scene,
  onEvent,
  style,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isDark = useIsDark();
  const { data: settings, isFetched } = useMapSettings();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View style={[styles.canvas, styles.centred, style]}>
        <Text variant="detail" color="quietInk" role="status">
          The map could not be drawn.
        </Text>
        <Button
          label="Retry"
          aria-label="Retry the map"
          variant="plain"
          onPress={() => setHasFailed(false)}
        />
      </View>
    );
  }
  const styleUrl = (isDark ? settings?.darkStyleUrl : settings?.styleUrl) ?? undefined;
  return (
    <View style={[styles.canvas, style]}>
      {scene && (settings ?? isFetched) && (
        <MapSurface
          scene={{ ...scene, colors, styleUrl }}
          mapboxToken={settings?.mapboxToken ?? undefined}
          onEvent={(event) => (event.type === 'failed' ? setHasFailed(true) : onEvent?.(event))}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  canvas: { backgroundColor: colors.wash, overflow: 'hidden' },
  centred: { alignItems: 'center', justifyContent: 'center' },
}));
