import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './touchable';

/** A ruled line of `Action`s. Six fit across a phone, and with large text they wrap. */
export function ActionBar({ children }: PropsWithChildren): ReactElement {
  return (
    <View role="group" aria-label="Actions" style={useStyles().bar}>
      {children}
    </View>
  );
}

interface ActionProps extends Omit<TouchableProps, 'children' | 'style'> {
  /** One word. */
  label: string;
  icon: Glyph;
  /** Fills the icon in. The label says so too. */
  isOn?: boolean;
}

export function Action({ label, icon, isOn, ...props }: ActionProps): ReactElement {
  const styles = useStyles();
  const color = isOn ? 'accent' : 'ink';
  return (
    <Touchable {...props} style={[styles.action, props.disabled && styles.disabled]}>
      <Icon glyph={icon} color={color} filled={isOn} />
      <Text variant="detail" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  action: {
    flexGrow: 1,
    minWidth: 58,
    maxWidth: 128,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.4 },
}));
