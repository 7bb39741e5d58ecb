import { formatClockTime } from '@leads/contract/dates/calendar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TimePicker } from '../platform/time-picker';
import { Text } from './text';
import { Field, useFieldStyles } from './text-field';
import { Touchable } from './touchable';

export interface TimeFieldProps {
  label: string;
  /** "22:00". On the web it is empty while it is half typed. */
  value: string;
  error?: string;
  onChange: (time: string) => void;
}

export function TimeField({ label, value, error, onChange }: TimeFieldProps): ReactElement {
  const field = useFieldStyles();
  const [isPicking, setIsPicking] = useState(false);
  const shown = formatClockTime(value);
  return (
    <View style={styles.wide}>
      <Field label={label} error={error}>
        <View style={[field.box, !!error && field.invalid]}>
          <Touchable
            aria-label={`${label}: ${shown}`}
            onPress={() => setIsPicking(!isPicking)}
            style={[field.input, styles.centred]}
          >
            <Text>{shown}</Text>
          </Touchable>
        </View>
        {isPicking && (
          <TimePicker time={value} onPick={onChange} onDismiss={() => setIsPicking(false)} />
        )}
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { width: '100%' },
  centred: { justifyContent: 'center' },
});
