import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { StoredFile } from '@leads/contract/files/operator-routes';
import { millisecondsInDay } from 'date-fns/constants';
import { unlessMissing } from './on-disk';

async function clearWhatKilledProcessesLeft(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const draft = await unlessMissing(stat(join(folder, name)));
    if (draft && Date.now() - draft.mtimeMs > millisecondsInDay)
      await rm(join(folder, name), { force: true });
  }
}

/** Writes `content` to a local file that lasts until `use` settles, and learns its hash. */
export async function withDraft<T>(
  { root, flush }: { root: string; flush: boolean },
  content: AsyncIterable<Uint8Array>,
  use: (path: string, file: StoredFile) => Promise<T>,
): Promise<T> {
  const folder = join(root, 'incoming');
  await mkdir(folder, { recursive: true });
  await clearWhatKilledProcessesLeft(folder);

  const path = join(folder, randomUUID());
  const digest = createHash('sha256');
  let sizeBytes = 0;
  async function* measured(): AsyncGenerator<Uint8Array> {
    for await (const chunk of content) {
      digest.update(chunk);
      sizeBytes += chunk.length;
      yield chunk;
    }
  }
  try {
    await pipeline(measured, createWriteStream(path, { flush }));
    return await use(path, { hash: digest.digest('hex'), sizeBytes });
  } finally {
    await rm(path, { force: true });
  }
}
