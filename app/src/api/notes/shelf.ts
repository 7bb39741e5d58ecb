import type { DeviceStore } from '../../platform/device-store';

/** One user's records of one kind. Each has a key of its own, so two tabs never overwrite a list. */
export interface Shelf<Item> {
  all(): Promise<Item[]>;
  put(id: string, item: Item): Promise<void>;
  remove(id: string): Promise<void>;
  clear(): Promise<void>;
}

export function createShelf<Item>(store: DeviceStore, userId: string, kind: string): Shelf<Item> {
  const prefix = `notes/${userId}/${kind}/`;
  const keys = async (): Promise<string[]> =>
    (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
  return {
    async all() {
      const texts = await Promise.all((await keys()).map((key) => store.getItem(key)));
      return texts.flatMap((text) => (text ? [JSON.parse(text) as Item] : []));
    },
    put: (id, item) => store.setItem(prefix + id, JSON.stringify(item)),
    remove: (id) => store.removeItem(prefix + id),
    async clear() {
      await Promise.all((await keys()).map((key) => store.removeItem(key)));
    },
  };
}
