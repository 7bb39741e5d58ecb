import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SystemPicker } from './system-picker';

interface Props {
  /** "22:00" */
  time: string;
  onPick: (time: string) => void;
  onDismiss: () => void;
}

/** Wheels that stay in place on iOS, and a dialog on Android. */
export function TimePicker({ time, onPick, onDismiss }: Props): ReactElement {
  return (
    <SystemPicker
      mode="time"
      value={parseISO(`2000-01-01T${time}`)}
      onPick={(picked) => {
        if (Platform.OS === 'android') onDismiss();
        onPick(format(picked, 'HH:mm'));
      }}
      onDismiss={onDismiss}
    />
  );
}
