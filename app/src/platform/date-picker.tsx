import { calendarDateOf, startOf } from '@leads/contract/dates/calendar';
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

interface Props {
  date: string;
  onPick: (date: string) => void;
  onDismiss: () => void;
}

/** A calendar in place on iOS, and a dialog on Android. */
export function DatePicker({ date, onPick, onDismiss }: Props): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={startOf(date)}
      onValueChange={(_, picked) => onPick(calendarDateOf(picked))}
      onDismiss={onDismiss}
    />
  );
}
