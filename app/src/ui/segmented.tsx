import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { size, space, themedStyles } from './theme';
import { Touchable } from './touchable';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  disabled?: boolean;
  onChange: (value: T) => void;
}

/** One of a few views, with the current one underlined. */
export function Segmented<T extends string>({
  label,
  options,
  value,
  disabled,
  onChange,
}: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={[styles.group, disabled && styles.disabled]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            aria-pressed={selected}
            disabled={disabled}
            accessibilityState={{ selected }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
            activeStyle={styles.dimmed}
          >
            <Text variant="label" color={selected ? 'ink' : 'quietInk'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, flexShrink: 1 },
  segment: {
    minHeight: size.target,
    minWidth: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
    outlineOffset: 2,
  },
  selected: { borderColor: colors.ink },
  disabled: { opacity: 0.4 },
  dimmed: { opacity: 0.75 },
}));
