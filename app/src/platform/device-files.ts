import { Directory, File, Paths } from 'expo-file-system';
import type { SavedSource } from '../../viewer/bridge';

/** Files by relative path, since an iPhone moves an app's folders when it is updated. */
export interface DeviceFiles {
  /** The names of what a folder holds. */
  list(folder: string): Promise<string[]>;
  read(path: string): Promise<string | undefined>;
  write(path: string, text: string): Promise<void>;
  remove(folder: string): Promise<void>;
  /** How much of an unfinished download has been stored. */
  received(path: string): Promise<number>;
  append(path: string, offset: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Gives a download its name. Until then `locate` does not find it. */
  finish(path: string): Promise<void>;
  locate(path: string, sizeBytes: number): Promise<SavedSource | undefined>;
  freeBytes(): Promise<number>;
}

function filesUnder(root: () => Directory): DeviceFiles {
  const draftOf = (path: string): File => new File(root(), `${path}.part`);
  const startDraft = (path: string): void =>
    draftOf(path).create({ intermediates: true, overwrite: true });
  const finish = (path: string): void =>
    draftOf(path).moveSync(new File(root(), path), { overwrite: true });

  return {
    async list(path) {
      const folder = new Directory(root(), path);
      return folder.exists ? folder.list().map(({ name }) => name) : [];
    },
    async read(path) {
      const file = new File(root(), path);
      return file.exists ? file.text() : undefined;
    },
    async write(path, text) {
      startDraft(path);
      draftOf(path).write(text);
      finish(path);
    },
    async remove(path) {
      const folder = new Directory(root(), path);
      if (folder.exists) folder.delete();
    },
    received: async (path) => (draftOf(path).exists ? draftOf(path).size : 0),
    async append(path, offset, bytes) {
      if (offset === 0) startDraft(path);
      draftOf(path).write(bytes, { append: true });
    },
    finish: async (path) => finish(path),
    async locate(path, sizeBytes) {
      const { exists, size, uri } = new File(root(), path);
      return exists && size === sizeBytes ? { kind: 'file', uri } : undefined;
    },
    freeBytes: async () => Paths.availableDiskSpace,
  };
}

/** The system may remove any of these when it runs short of space. */
export const cacheFiles = filesUnder(() => Paths.cache);
export const keptFiles = filesUnder(() => Paths.document);
