import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { radius, size, space, themedStyles, useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const inks = { filled: 'onAccent', outlined: 'ink', plain: 'accent' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** A screen has one filled button at most. */
  variant?: keyof typeof inks;
  icon?: Glyph;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'outlined',
  icon,
  busy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const ink = inks[variant];
  return (
    <Touchable
      {...props}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      activeStyle={variant === 'filled' ? styles.dimmed : undefined}
    >
      {busy && <ActivityIndicator aria-hidden size={18} color={colors[ink]} />}
      {!busy && icon && <Icon glyph={icon} size={18} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  /** What a screen reader says. */
  label: string;
  icon: Glyph;
}

export function IconButton({ label, icon, style, ...props }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[styles.iconButton, props.disabled && styles.disabled, style]}
    >
      <Icon glyph={icon} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  filled: { backgroundColor: colors.accent, outlineOffset: 2 },
  outlined: { borderWidth: 1, borderColor: colors.edge },
  plain: { paddingHorizontal: space.sm },
  label: { flexShrink: 1 },
  iconButton: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  dimmed: { opacity: 0.85 },
  disabled: { opacity: 0.4 },
}));
