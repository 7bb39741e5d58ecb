import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { space } from './theme';

interface Props {
  icon?: Glyph;
  title: string;
  /** What to do next. */
  message?: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.state}>
      {icon && <Icon glyph={icon} size={28} color="quietInk" />}
      <Text variant="title" level={2} style={styles.text}>
        {title}
      </Text>
      {!!message && (
        <Text color="quietInk" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xxxl,
    paddingHorizontal: space.lg,
  },
  text: { maxWidth: 380, textAlign: 'center' },
  action: { marginTop: space.sm },
});
