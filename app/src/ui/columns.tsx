import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';

interface Props {
  first: ReactNode;
  second: ReactNode;
}

/** Side by side where there is room, and otherwise one below the other. */
export function Columns({ first, second }: Props): ReactElement {
  return (
    <View style={styles.columns}>
      <View style={styles.column}>{first}</View>
      <View style={styles.column}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxxl },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 400, maxWidth: '100%' },
});
