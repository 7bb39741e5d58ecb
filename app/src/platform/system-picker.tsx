import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

interface Props {
  mode: 'date' | 'time';
  value: Date;
  onPick: (value: Date) => void;
  onDismiss: () => void;
}

const IOS_DISPLAY = { date: 'inline', time: 'spinner' } as const;

/** Android's dialog opens anew, at `value`, whenever a handler changes. These never do. */
export function SystemPicker({ mode, value, onPick, onDismiss }: Props): ReactElement {
  const latest = useRef({ onPick, onDismiss });
  useEffect(() => {
    latest.current = { onPick, onDismiss };
  });
  return (
    <DateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? IOS_DISPLAY[mode] : 'default'}
      value={value}
      onValueChange={useCallback((_: unknown, picked: Date) => latest.current.onPick(picked), [])}
      onDismiss={useCallback(() => latest.current.onDismiss(), [])}
    />
  );
}
