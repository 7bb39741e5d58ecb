import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { Pin } from '../../map/scene';
import { Text } from '../ui/text';
import { radius, size, themedStyles } from '../ui/theme';

/** The native twin of the pins in app/map/css.ts. */
export function MapboxPin({ pin, onPress }: { pin: Pin; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={pin.label}
      aria-expanded={pin.isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.mark, styles[pin.kind], pin.isSelected && styles.selected]}>
        {!!pin.text && (
          <Text variant="detail" bold color="accent">
            {pin.text}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    minWidth: size.target,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: {
    minWidth: 18,
    minHeight: 18,
    borderWidth: 2,
    borderColor: colors.ground,
    borderRadius: radius.control,
  },
  project: { backgroundColor: colors.accent },
  company: { backgroundColor: colors.ink, borderRadius: 9 },
  cluster: {
    padding: 3,
    minWidth: 28,
    alignItems: 'center',
    borderWidth: 1.5,
    borderColor: colors.accent,
    backgroundColor: colors.ground,
  },
  selected: { transform: [{ scale: 1.25 }], outlineWidth: 2, outlineColor: colors.ink },
}));
