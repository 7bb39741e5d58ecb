import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

interface Props {
  /** "22:00" */
  time: string;
  onPick: (time: string) => void;
  onDismiss: () => void;
}

/** Wheels that stay in place on iOS, and a dialog on Android. */
export function TimePicker({ time, onPick, onDismiss }: Props): ReactElement {
  const isDialog = Platform.OS === 'android';
  return (
    <DateTimePicker
      mode="time"
      display={isDialog ? 'default' : 'spinner'}
      value={parseISO(`2000-01-01T${time}`)}
      onValueChange={(_, picked) => {
        if (isDialog) onDismiss();
        onPick(format(picked, 'HH:mm'));
      }}
      onDismiss={onDismiss}
    />
  );
}
