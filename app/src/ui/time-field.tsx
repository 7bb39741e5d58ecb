import { formatClockTime } from '@leads/contract/dates/calendar';
import { useState, type ReactElement } from 'react';
import { TimePicker } from '../platform/time-picker';
import { PickerField } from './picker-field';

export interface TimeFieldProps {
  label: string;
  /** "22:00". On the web it is empty while it is half typed. */
  value: string;
  error?: string;
  onChange: (time: string) => void;
}

export function TimeField({ label, value, error, onChange }: TimeFieldProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <PickerField
      label={label}
      shown={formatClockTime(value)}
      error={error}
      onPress={() => setIsPicking(!isPicking)}
    >
      {isPicking && (
        <TimePicker time={value} onPick={onChange} onDismiss={() => setIsPicking(false)} />
      )}
    </PickerField>
  );
}
