import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Text } from './text';
import { space } from './theme';

interface Props {
  text: string;
  /** The labels of the safe answer and of the one that cannot be undone. */
  no: string;
  yes: string;
  onNo: () => void;
  onYes: () => void;
}

/** Takes the place of a sheet's footer. `Alert.alert` does nothing in a browser. */
export function Question({ text, no, yes, onNo, onYes }: Props): ReactElement {
  return (
    <View style={styles.question}>
      <Text bold role="alert" style={styles.text}>
        {text}
      </Text>
      <View style={styles.answers}>
        <Button label={yes} onPress={onYes} />
        <Button label={no} variant="filled" onPress={onNo} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  answers: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
