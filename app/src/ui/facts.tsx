import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { space, themedStyles, type Color } from './theme';

export function Facts({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().grid}>{children}</View>;
}

interface FactProps {
  label: string;
  value: string | null;
  note?: string;
  noteColor?: Color;
  /** Takes a line of the grid to itself. */
  wide?: boolean;
  /** Set large, as a key figure. */
  figure?: boolean;
}

export function Fact({ label, value, note, noteColor, wide, figure }: FactProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.fact, wide && styles.wide]}>
      <Text variant="detail" color="quietInk">
        {label}
      </Text>
      <Text
        selectable
        variant={figure && value ? 'title' : 'body'}
        color={value ? 'ink' : 'quietInk'}
      >
        {value || 'Not listed'}
      </Text>
      {!!note && (
        <Text variant="detail" color={noteColor ?? 'quietInk'}>
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  fact: {
    flexGrow: 1,
    flexBasis: '50%',
    minWidth: 140,
    gap: 2,
    paddingVertical: space.md,
    paddingRight: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  wide: { flexBasis: '100%' },
}));
