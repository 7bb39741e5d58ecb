import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';

/** Plays the part of the viewer page in the WebView that shows the document with this title. */
export async function viewerOf(title: string) {
  const { props } = await screen.findByLabelText(title);
  const commands = (...types) =>
    props.posted.map((each) => JSON.parse(each)).filter(({ type }) => types.includes(type));

  const tell = (event) =>
    fireEventAsync(screen.getByLabelText(title), 'message', {
      nativeEvent: { data: JSON.stringify(event) },
    });

  /** Waits for a command of this type, and resolves to the latest. */
  async function command(type) {
    await waitFor(() => expect(commands(type)).not.toEqual([]));
    return commands(type).at(-1);
  }

  /** Draws whatever it is told to open. Resolves to that command. */
  async function draw(pageCount) {
    const opening = await command('open');
    const { page } = opening;
    await tell({ type: 'moved', page, firstVisible: page, lastVisible: page });
    await tell({ type: 'opened', pageCount });
    await tell({ type: 'drawn' });
    return opening;
  }

  /** Loads, and then draws. */
  const open = (pageCount = 1) => tell({ type: 'ready' }).then(() => draw(pageCount));

  return { tell, commands, command, draw, open };
}

/** What the page would read from the saved file that it was given. */
export const bytesAt = ({ uri }) => Buffer.from(new File(uri).bytesSync());

/** The text on each page of an uncompressed PDF from PDFKit, which writes it in hexadecimal. */
function pageTexts(pdf: Buffer) {
  const streams = pdf.toString('latin1').match(/^stream$.*?^endstream$/gms);
  return streams.map((stream) => Buffer.from(stream.match(/(?<=<)\w+(?=>)/g).join(''), 'hex'));
}

/** The page that the app last asked for, read from the link or the file that it last gave. */
export async function viewedPage(title: string) {
  const viewer = await viewerOf(title);
  const isOpen = viewer.commands('open').length > 0;
  if (!isOpen) await viewer.tell({ type: 'ready' });
  await viewer.command('open');

  const { source } = viewer.commands('open', 'source').at(-1);
  const download = async () => Buffer.from(await (await fetch(source.url)).arrayBuffer());
  const texts = pageTexts(source.kind === 'file' ? bytesAt(source) : await download());
  if (!isOpen) await viewer.draw(texts.length);
  const { page } = viewer.commands('open', 'goTo', 'reveal').at(-1);
  return { number: page, text: texts[page - 1].toString() };
}
