import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnsyncedNotes } from '../../api/notes/hooks';
import { useSession } from '../../api/session';
import { Button } from '../../ui/button';
import { plural } from '../../ui/format/count';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';

type Props = Pick<ComponentProps<typeof Button>, 'variant' | 'icon' | 'style'>;

/** Asks first when a note exists only on this device. */
export function SignOutButton(look: Props): ReactElement {
  const { signOut } = useSession();
  const unsynced = useUnsyncedNotes();
  const [count, setCount] = useState(0);
  const stay = (): void => setCount(0);

  async function askOrSignOut(): Promise<void> {
    // A store that cannot be read is left as it is, so signing out loses nothing.
    const found = await unsynced.count().catch(() => 0);
    if (found > 0) setCount(found);
    else await signOut();
  }

  const them = count === 1 ? 'it' : 'them';
  return (
    <>
      <Button label="Sign out" {...look} onPress={() => void askOrSignOut()} />
      {count > 0 && (
        <Sheet title={`${plural(count, 'note has', 'notes have')} not synced`} onClose={stay}>
          <View style={styles.choices}>
            <Text>
              {`Only this device has ${them}. If you keep ${them}, you will find ${them} here when you sign in again, and other users will not.`}
            </Text>
            <Button label="Stay signed in" variant="filled" onPress={stay} />
            <Button label={`Keep ${them} and sign out`} onPress={() => void signOut()} />
            <Button
              label={`Delete ${them} and sign out`}
              variant="plain"
              onPress={() => void unsynced.discard().then(signOut, stay)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ choices: { gap: space.md, paddingTop: space.lg } });
