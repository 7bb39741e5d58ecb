import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './button';
import { Text } from './text';
import { space } from './theme';

/** Past this many characters, a text would push what follows it off a phone's screen. */
const LONG = 600;
const LINES_AT_FIRST = 6;

/** A passage, of which a long one shows its start until asked. */
export function Prose({ text }: { text: string }): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const isLong = text.length > LONG;
  return (
    <View style={styles.prose}>
      <Text selectable numberOfLines={isLong && !showsAll ? LINES_AT_FIRST : undefined}>
        {text}
      </Text>
      {isLong && (
        <Button
          label={showsAll ? 'Show less' : 'Read all'}
          variant="plain"
          aria-expanded={showsAll}
          onPress={() => setShowsAll(!showsAll)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prose: { maxWidth: 680, paddingTop: space.md },
  toggle: { alignSelf: 'flex-start', marginLeft: -space.sm },
});
