import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { radius, size, space, themedStyles } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

/** A choice that is on or off. */
export function Chip({ label, selected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={styles.target}
      activeStyle={styles.dimmed}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="label" color={selected ? 'ground' : 'ink'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface RemovableChipProps {
  label: string;
  /** What a screen reader calls it. */
  noun?: string;
  disabled?: boolean;
  onRemove: () => void;
}

export function RemovableChip({
  label,
  noun = 'filter',
  disabled,
  onRemove,
}: RemovableChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`Remove ${noun}: ${label}`}
      disabled={disabled}
      onPress={onRemove}
      style={[styles.target, disabled && styles.disabled]}
      activeStyle={styles.dimmed}
    >
      <View style={[styles.chip, styles.removable]}>
        <Text variant="detail" bold numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Icon glyph={X} size={14} color="quietInk" />
      </View>
    </Touchable>
  );
}

export function ChipGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View role="group" aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
  removable: { backgroundColor: colors.wash, borderColor: colors.rule },
  disabled: { opacity: 0.4 },
  dimmed: { opacity: 0.75 },
}));
