import { formatDate } from '@leads/contract/dates/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { DatePicker } from '../platform/date-picker';
import { IconButton } from './button';
import { PickerField } from './picker-field';
import { useToday } from './today';

export interface DateFieldProps {
  label: string;
  /** A calendar date, or empty. */
  value: string;
  error?: string;
  onChange: (date: string) => void;
}

export function DateField({ label, value, error, onChange }: DateFieldProps): ReactElement {
  const today = useToday();

  const [isPicking, setIsPicking] = useState(false);

  function toggle(): void {
    // iOS reports no tap on the day that is already marked, so that day is taken as chosen.
    if (!value && Platform.OS === 'ios') onChange(today);
    setIsPicking(!isPicking);
  }

  function pick(date: string): void {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <PickerField
      label={label}
      shown={value ? formatDate(value) : 'Any date'}
      isEmpty={!value}
      error={error}
      trailing={
        !!value && <IconButton label={`Clear ${label}`} icon={X} onPress={() => pick('')} />
      }
      onPress={toggle}
    >
      {isPicking && (
        <DatePicker date={value || today} onPick={pick} onDismiss={() => setIsPicking(false)} />
      )}
    </PickerField>
  );
}
