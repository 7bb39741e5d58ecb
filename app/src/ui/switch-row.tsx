import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from './row';
import { onSpace } from './space-key';
import { Text } from './text';
import { themedStyles } from './theme';

interface Props {
  label: string;
  note?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A setting that takes effect at once. The whole row is the target. */
export function SwitchRow({ label, note, isOn, onChange }: Props): ReactElement {
  const styles = useStyles();
  const toggle = (): void => onChange(!isOn);
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={toggle}
      {...onSpace(toggle)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
    >
      <Text>{label}</Text>
      {!!note && (
        <Text variant="detail" color="quietInk">
          {note}
        </Text>
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 42, padding: 3, borderRadius: 12, borderWidth: 1, borderColor: colors.edge },
  trackOn: { alignItems: 'flex-end', borderColor: colors.ink, backgroundColor: colors.ink },
  thumb: { width: 16, height: 16, borderRadius: 8, backgroundColor: colors.edge },
  thumbOn: { backgroundColor: colors.ground },
}));
