import { quietHours, type QuietHours } from '@leads/contract/settings/routes';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { TimeField } from '../../ui/time-field';

const USUAL = { start: '22:00', end: '07:00' };
const INCOMPLETE = 'Enter a time';

interface Props<Hours> {
  hours: Hours;
  timeZone: string;
  onChange: (hours: Hours) => void;
}

export function QuietHoursSection({ hours, ...props }: Props<QuietHours | null>): ReactElement {
  return (
    <Section title="Quiet hours">
      <SwitchRow
        label="Quiet hours"
        note="Notifications wait, then arrive as one digest."
        isOn={hours !== null}
        onChange={(isOn) => props.onChange(isOn ? USUAL : null)}
      />
      {hours && <Times hours={hours} {...props} />}
    </Section>
  );
}

function Times({ hours, timeZone, onChange }: Props<QuietHours>): ReactElement {
  // Holds times that cannot be saved, and others until they show in `hours`.
  const [draft, setDraft] = useState<QuietHours>();
  if (draft?.start === hours.start && draft.end === hours.end) setDraft(undefined);
  const { start, end } = draft ?? hours;

  function change(next: QuietHours): void {
    setDraft(next);
    if (quietHours.safeParse(next).success) onChange(next);
  }

  const error = start && end ? quietHours.safeParse({ start, end }).error : undefined;
  return (
    <>
      <View style={styles.times}>
        <TimeField
          label="From"
          value={start}
          error={start ? undefined : INCOMPLETE}
          onChange={(time) => change({ start: time, end })}
        />
        <TimeField
          label="Until"
          value={end}
          error={end ? error?.issues[0]?.message : INCOMPLETE}
          onChange={(time) => change({ start, end: time })}
        />
      </View>
      <Text variant="detail" color="quietInk">
        Time zone: {timeZone.replaceAll('_', ' ')}. It follows the device that you last opened.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, paddingVertical: space.md },
});
