import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './text';
import { radius, size, space, themedStyles, useColors } from './theme';
import { useTypeStyle } from './typography';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The box alone. Its label is spoken but not shown. */
export function Input({ label, error, leading, trailing, ...props }: InputProps): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  const { lineHeight, ...type } = useTypeStyle('body');
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
      {leading && <View style={styles.leading}>{leading}</View>}
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={colors.quietInk}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[type, styles.input, props.multiline && [styles.lines, { lineHeight }]]}
      />
      {trailing}
    </View>
  );
}

interface FieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error below. */
export function Field({ label, error, children }: FieldProps): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={styles.field}>
      <Text variant="detail" bold aria-hidden>
        {label}
      </Text>
      {children}
      {!!error && (
        <Text variant="detail" color="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

export function TextField(props: InputProps): ReactElement {
  return (
    <Field label={props.label} error={props.error}>
      <Input {...props} />
    </Field>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: radius.control,
    backgroundColor: colors.wash,
  },
  focused: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
  invalid: { borderColor: colors.danger },
  leading: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingHorizontal: space.md,
    color: colors.ink,
    outlineWidth: 0,
  },
  lines: { minHeight: 112, maxHeight: 240, paddingVertical: space.sm, textAlignVertical: 'top' },
}));
