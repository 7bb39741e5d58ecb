import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { size, space, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export interface RowProps extends Omit<TouchableProps, 'style'> {
  selected?: boolean;
  /** What follows belongs to it, so it has no hairline. */
  continues?: boolean;
  leading?: ReactNode;
  /** A chevron by default, on a link. */
  trailing?: ReactNode;
}

/** Lines of text over a hairline. With `href` or `url` it is a link, and with `onPress` a button. */
export function Row({
  selected,
  continues,
  leading,
  trailing,
  children,
  ...props
}: RowProps): ReactElement {
  const styles = useStyles();
  const chevron = props.href && <Icon glyph={ChevronRight} size={16} color="quietInk" />;
  const content = (
    <View style={[styles.row, continues && styles.continued]}>
      {leading}
      <View style={styles.lines}>{children}</View>
      {trailing === undefined ? chevron : trailing}
    </View>
  );
  if (!props.href && !props.url && !props.onPress) return content;
  return (
    <Touchable
      {...props}
      aria-current={selected || undefined}
      style={[styles.bleed, selected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  // The wash reaches into the margin, so that the text stays in line with its section's head.
  bleed: { marginHorizontal: -space.sm, paddingHorizontal: space.sm },
  selected: { backgroundColor: colors.wash },
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  continued: { borderBottomWidth: 0, paddingBottom: space.sm },
  lines: { flex: 1, gap: 2 },
}));
