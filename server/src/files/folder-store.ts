import { mkdir, open, readdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileHash } from '@leads/contract/files/operator-routes';
import { withDraft } from './drafts';
import type { FileStore } from './file-store';
import { moveDurably, unlessMissing } from './on-disk';

export function createFolderStore(root: string): FileStore {
  const pathOf = (hash: string): string => join(root, hash.slice(0, 2), hash);

  return {
    put: (content) =>
      withDraft({ root, flush: true }, content, async (draft, file) => {
        await mkdir(dirname(pathOf(file.hash)), { recursive: true });
        await moveDurably(draft, pathOf(file.hash));
        return file;
      }),

    async find(hash) {
      const file = await unlessMissing(stat(pathOf(hash)));
      return file && { hash, sizeBytes: file.size };
    },

    read: async (hash, range) => (await open(pathOf(hash))).createReadStream(range),
    withLocalPath: (hash, use) => use(pathOf(hash)),

    async *list() {
      const folders = (await unlessMissing(readdir(root))) ?? [];
      for (const folder of folders.filter((name) => /^[0-9a-f]{2}$/.test(name))) {
        for (const hash of await readdir(join(root, folder))) {
          const file =
            fileHash.safeParse(hash).success && (await unlessMissing(stat(pathOf(hash))));
          if (file) yield { hash, sizeBytes: file.size };
        }
      }
    },

    remove: (hash) => rm(pathOf(hash), { force: true }),
  };
}
