import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { space } from './theme';

/** Beyond this, a name in `display` would fill a phone's screen. */
const LONG_NAME = 60;

interface Props {
  name: string;
  /** The line below the name. */
  children: ReactNode;
  /** Buttons, the main one first. */
  actions?: ReactNode;
}

/** The head of a project, a company or a contact. */
export function Masthead({ name, children, actions }: Props): ReactElement {
  return (
    <View style={styles.masthead}>
      <Text selectable variant={name.length > LONG_NAME ? 'title' : 'display'} level={2}>
        {name}
      </Text>
      {children}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: { gap: space.sm, paddingTop: space.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
});
