import { limits } from '@leads/contract/limits';
import { SaxesParser } from 'saxes';
import { openPromise, type Entry } from 'yauzl';
import { Refusal } from '../../../refusal';

export type Attributes = Record<string, string | undefined>;

/** Names come without their namespace prefix. */
export interface XmlListener {
  open?(name: string, attributes: Attributes): void;
  text?(text: string): void;
  close?(name: string): void;
}

/** The zip file that a workbook is. */
export interface Package {
  /** A part's XML in pieces, each with the share of it that has been read. */
  text(part: string): AsyncGenerator<{ text: string; share: number }>;
  /** Pauses after each piece of a part, with the share of it that has been read. */
  stream(part: string, listener: XmlListener): AsyncGenerator<number>;
  read(part: string, listener: XmlListener): Promise<void>;
  close(): void;
}

export const damaged = (): Refusal =>
  new Refusal(
    'invalid',
    'The file is not an XLSX workbook, or is damaged or protected by a password. Save it again as XLSX or CSV',
  );

/** A failed system call is the server's fault, and not the file's. */
function blameFile(error: unknown): never {
  if (error instanceof Refusal || 'syscall' in (error as Error)) throw error;
  if (!(error as Error).message.startsWith('too many bytes')) throw damaged();
  throw new Refusal('invalid', 'The workbook unpacks to more than it says. Save it again');
}

const local = (name: string): string => name.slice(name.indexOf(':') + 1);

function parserFor({ open, text, close }: XmlListener): SaxesParser {
  const parser = new SaxesParser({ position: false });
  if (open)
    parser.on('opentag', ({ name, attributes }) => open(local(name), attributes as Attributes));
  if (close) parser.on('closetag', ({ name }) => close(local(name)));
  if (text) for (const event of ['text', 'cdata'] as const) parser.on(event, text);
  return parser;
}

async function listParts(entries: AsyncIterable<Entry>): Promise<Map<string, Entry>> {
  const parts = new Map<string, Entry>();
  let bytes = 0;
  for await (const entry of entries) {
    if ((bytes += entry.uncompressedSize) > limits.unpackedWorkbookBytes) {
      const gigabytes = limits.unpackedWorkbookBytes / 2 ** 30;
      throw new Refusal('too_large', `A workbook may unpack to at most ${gigabytes} GB`);
    }
    parts.set(entry.fileName.toLowerCase(), entry);
  }
  return parts;
}

export async function openPackage(path: string): Promise<Package> {
  const zip = await openPromise(path, { autoClose: false }).catch(blameFile);
  const parts = await listParts(zip.eachEntry()).catch((error: unknown) => {
    zip.close();
    return blameFile(error);
  });

  async function* text(part: string): ReturnType<Package['text']> {
    const entry = parts.get(part.toLowerCase());
    if (!entry) throw damaged();
    const decoder = new TextDecoder('utf-8', { fatal: true });
    let bytesRead = 0;
    try {
      for await (const bytes of (await zip.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
        const share = (bytesRead += bytes.length) / entry.uncompressedSize;
        yield { text: decoder.decode(bytes, { stream: true }), share };
      }
    } catch (error) {
      blameFile(error);
    }
  }

  async function* stream(part: string, listener: XmlListener): AsyncGenerator<number> {
    const parser = parserFor(listener);
    try {
      for await (const piece of text(part)) {
        parser.write(piece.text);
        yield piece.share;
      }
      parser.close();
    } catch (error) {
      blameFile(error);
    }
  }

  return {
    text,
    stream,
    async read(part, listener) {
      const pieces = stream(part, listener);
      while (!(await pieces.next()).done);
    },
    close: () => zip.close(),
  };
}
