import { createStore, get, promisifyRequest, set } from 'idb-keyval';
import type { DeviceFiles } from './device-files';

// IndexedDB, since Cache Storage and the private file system are missing on plain HTTP.
const store = createStore('files', 'files');

const within = (folder: string): IDBKeyRange => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

/** A download is a folder of pieces, named by where they start, and a mark once it is whole. */
function piecesOf(path: string): Promise<Blob[]> {
  return store('readonly', (files) => promisifyRequest<Blob[]>(files.getAll(within(path))));
}

export const cacheFiles: DeviceFiles = {
  async list(folder) {
    const paths = await store('readonly', (files) =>
      promisifyRequest(files.getAllKeys(within(folder))),
    );
    const nameOf = (path: IDBValidKey): string =>
      (path as string).slice(folder.length + 1).replace(/\/.*/, '');
    return [...new Set(paths.map(nameOf))];
  },
  read: (path) => get<string>(path, store),
  write: (path, text) => set(path, text, store),
  remove: (folder) =>
    store('readwrite', (files) => {
      files.delete(within(folder));
      return promisifyRequest(files.transaction);
    }),
  received: async (path) => new Blob(await piecesOf(path)).size,
  append: (path, offset, bytes) =>
    set(`${path}/${String(offset).padStart(12, '0')}`, new Blob([bytes]), store),
  finish: (path) => set(path, 'whole', store),
  async locate(path, sizeBytes) {
    if (!(await get(path, store))) return undefined;
    const blob = new Blob(await piecesOf(path));
    return blob.size === sizeBytes ? { kind: 'blob', blob } : undefined;
  },
  async freeBytes() {
    if (!isSecureContext) return Infinity;
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};

export const keptFiles = cacheFiles;
