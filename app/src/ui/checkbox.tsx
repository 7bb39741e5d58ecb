import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import { onSpace } from './space-key';
import { Text } from './text';
import { size, space } from './theme';
import { Touchable } from './touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.checkbox}
      {...onSpace(() => onChange(!checked))}
    >
      <Icon glyph={checked ? SquareCheck : Square} color={checked ? 'ink' : 'edge'} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: size.target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  label: { flexShrink: 1 },
});
