import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

/** Plays the part of the viewer page in the WebView that shows the document with this title. */
export async function viewerOf(title: string) {
  const { props } = await screen.findByLabelText(title);
  const commands = (type) =>
    props.posted.map((each) => JSON.parse(each)).filter((each) => each.type === type);

  const tell = (event) =>
    fireEventAsync(screen.getByLabelText(title), 'message', {
      nativeEvent: { data: JSON.stringify(event) },
    });

  /** Waits for a command of this type, and resolves to the latest. */
  async function command(type) {
    await waitFor(() => expect(commands(type)).not.toEqual([]));
    return commands(type).at(-1);
  }

  /** Loads, and draws whatever it is told to open. Resolves to that command. */
  async function open(pageCount = 1) {
    await tell({ type: 'ready' });
    const opening = await command('open');
    const { page } = opening;
    await tell({ type: 'moved', page, firstVisible: page, lastVisible: page });
    await tell({ type: 'opened', pageCount });
    await tell({ type: 'drawn' });
    return opening;
  }

  return { tell, command, open };
}

/** What the page would read from the saved file that it was given. */
export const bytesAt = ({ uri }) => Buffer.from(new File(uri).bytesSync());
