import { createReadStream } from 'node:fs';
import { getBOMEncoding, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { Refusal } from '../../refusal';

export interface TextFile {
  path: string;
  encoding?: string;
  /** Told of each piece of the file as it is read. */
  onBytes?: (count: number) => void;
}

/** Bytes that the encoding does not allow stop the reading, so that no name is garbled. */
export async function* readText({
  path,
  encoding = 'utf-8',
  onBytes,
}: TextFile): AsyncGenerator<string> {
  if (!normalizeEncoding(encoding)) throw new Refusal('invalid', `No such encoding: ${encoding}`);
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  try {
    for await (const bytes of createReadStream(path) as AsyncIterable<Buffer>) {
      decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true });
      onBytes?.(bytes.length);
      yield decoder.decode(bytes, { stream: true });
    }
    decoder?.decode();
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    throw new Refusal(
      'invalid',
      `The file is not ${decoder?.encoding} text. Save it as UTF-8, or name its encoding, as in --encoding windows-1252`,
    );
  }
}
