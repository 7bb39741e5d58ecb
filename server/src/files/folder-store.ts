import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { FileStore } from './file-store';

async function flushFolder(path: string): Promise<void> {
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

export function createFolderStore(root: string): FileStore {
  const pathOf = (hash: string): string => join(root, hash.slice(0, 2), hash);

  return {
    async put(content) {
      const draft = join(root, 'incoming', randomUUID());
      await mkdir(dirname(draft), { recursive: true });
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
        await pipeline(measured, createWriteStream(draft, { flush: true }));
        const hash = digest.digest('hex');
        const folder = dirname(pathOf(hash));
        await mkdir(folder, { recursive: true });
        await rename(draft, pathOf(hash));
        await flushFolder(folder);
        return { hash, sizeBytes };
      } finally {
        await rm(draft, { force: true });
      }
    },

    async find(hash) {
      try {
        return { hash, sizeBytes: (await stat(pathOf(hash))).size };
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
        throw error;
      }
    },

    read: async (hash, range) => (await open(pathOf(hash))).createReadStream(range),
    withLocalPath: (hash, use) => use(pathOf(hash)),
  };
}
