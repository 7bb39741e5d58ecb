import { formatDate } from '@leads/contract/dates/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DatePicker } from '../platform/date-picker';
import { IconButton } from './button';
import { today } from './format/time';
import { Text } from './text';
import { Field, useFieldStyles } from './text-field';
import { Touchable } from './touchable';

export interface DateFieldProps {
  label: string;
  /** A calendar date, or empty. */
  value: string;
  error?: string;
  onChange: (date: string) => void;
}

export function DateField({ label, value, error, onChange }: DateFieldProps): ReactElement {
  const field = useFieldStyles();
  const [isPicking, setIsPicking] = useState(false);
  const shown = value ? formatDate(value) : 'Any date';

  function toggle(): void {
    // iOS reports no tap on the day that is already marked, so that day is taken as chosen.
    if (!value) onChange(today());
    setIsPicking(!isPicking);
  }

  function pick(date: string): void {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <View style={styles.wide}>
      <Field label={label} error={error}>
        <View style={[field.box, !!error && field.invalid]}>
          <Touchable
            aria-label={`${label}: ${shown}`}
            onPress={toggle}
            style={[field.input, styles.centred]}
          >
            <Text color={value ? 'ink' : 'quietInk'}>{shown}</Text>
          </Touchable>
          {!!value && <IconButton label={`Clear ${label}`} icon={X} onPress={() => pick('')} />}
        </View>
        {isPicking && (
          <DatePicker date={value || today()} onPick={pick} onDismiss={() => setIsPicking(false)} />
        )}
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  wide: { width: '100%' },
  centred: { justifyContent: 'center' },
});
