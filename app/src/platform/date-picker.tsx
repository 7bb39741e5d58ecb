import { calendarDateOf, startOf } from '@leads/contract/dates/calendar';
import type { ReactElement } from 'react';
import { SystemPicker } from './system-picker';

interface Props {
  date: string;
  onPick: (date: string) => void;
  onDismiss: () => void;
}

/** A calendar in place on iOS, and a dialog on Android. */
export function DatePicker({ date, onPick, onDismiss }: Props): ReactElement {
  return (
    <SystemPicker
      mode="date"
      value={startOf(date)}
      onPick={(picked) => onPick(calendarDateOf(picked))}
      onDismiss={onDismiss}
    />
  );
}
