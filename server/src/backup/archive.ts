import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Readable, type Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import tar from 'tar-stream';
import { Refusal } from '../refusal';

const CHECKSUM = 'checksum';

type Chunks = AsyncIterable<Uint8Array>;

export interface Entry {
  name: string;
  size: number;
  content: Chunks;
}

export type AddEntry = (entry: Entry) => Promise<void>;

export function entryOf(name: string, content: Buffer | string): Entry {
  return { name, size: Buffer.byteLength(content), content: Readable.from(Buffer.from(content)) };
}

export function damaged(reason: string): Refusal {
  return new Refusal('invalid', `The backup is damaged: ${reason}`);
}

export async function* observed(content: Chunks, see: (chunk: Uint8Array) => void): Chunks {
  for await (const chunk of content) {
    see(chunk);
    yield chunk;
  }
}

/** A tar file of what `fill` adds, as fast as it is read. If the reader leaves, `add` throws. */
export function writeArchive(fill: (add: AddEntry) => Promise<void>): Readable {
  const pack = tar.pack();
  const digest = createHash('sha256');
  const add: AddEntry = async ({ name, size, content }) => {
    digest.update(`${name}\n`);
    await pipeline(
      observed(content, (chunk) => digest.update(chunk)),
      pack.entry({ name, size, mode: 0o600 }) as unknown as Writable,
    );
  };
  async function* bytes(): AsyncGenerator<unknown> {
    const filled = fill(add).then(
      () => {
        if (pack.destroying) return;
        pack.entry({ name: CHECKSUM, mode: 0o600 }, digest.digest('hex')).on('error', () => null);
        pack.finalize();
      },
      (error: Error) => pack.destroy(error),
    );
    try {
      yield* pack;
    } finally {
      await filled;
    }
  }
  return Readable.from(bytes(), { objectMode: false });
}

/** The entries of a tar file. Ends without an error only if it is whole and its checksum holds. */
export async function* readArchive(path: string): AsyncGenerator<Entry> {
  const extract = tar.extract();
  const digest = createHash('sha256');
  // The loop below meets the same error.
  pipeline(createReadStream(path), extract as unknown as Writable).catch(() => undefined);
  try {
    for await (const entry of extract) {
      const { name, size } = entry.header;
      if (name === CHECKSUM) {
        if ((await text(entry as Chunks)) === digest.digest('hex')) return;
        throw new Error('its checksum does not match');
      }
      digest.update(`${name}\n`);
      const content = observed(entry as Chunks, (chunk) => digest.update(chunk));
      yield { name, size, content };
      for await (const unread of content) void unread;
    }
    throw new Error('it ends too early');
  } catch (error) {
    throw 'syscall' in (error as Error) ? error : damaged((error as Error).message);
  }
}
