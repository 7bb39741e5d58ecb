import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateFieldProps } from './date-field';
import { Field, useFieldStyles } from './text-field';
import { size, space, useColors } from './theme';
import { useTypeStyle } from './typography';

interface Props extends DateFieldProps {
  type: 'date' | 'time';
  max?: string;
}

/** The browser's own field for a date or a time. */
export function BrowserField({ label, value, error, onChange, ...input }: Props): ReactElement {
  const field = useFieldStyles();
  const colors = useColors();
  const { fontFamily, fontSize } = useTypeStyle('body');
  const look: CSSProperties = {
    flex: 1,
    minWidth: 0,
    height: size.target,
    padding: `0 ${space.md}px`,
    border: 0,
    background: 'none',
    color: value ? colors.ink : colors.quietInk,
    fontFamily,
    fontSize,
  };
  return (
    <View style={styles.half}>
      <Field label={label} error={error}>
        <View style={[field.box, !!error && field.invalid]}>
          <input
            {...input}
            aria-label={label}
            aria-invalid={!!error}
            value={value}
            onChange={(event) => onChange(event.target.value)}
            style={look}
          />
        </View>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 150 } });
