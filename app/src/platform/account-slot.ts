import { deviceStore } from './device-store';

/** Holds the record of who is signed in on this device. Unlike the keychain, an uninstall empties it. */
export interface AccountSlot {
  read(): Promise<string | null | undefined>;
  write(record: string): Promise<void>;
  clear(): Promise<void>;
  /** Calls back when another browser tab may have changed the record. */
  watch?(onChange: () => void): () => void;
}

const KEY = 'account';

export const accountSlot: AccountSlot = {
  read: () => deviceStore.getItem(KEY),
  write: (record) => deviceStore.setItem(KEY, record),
  clear: () => deviceStore.removeItem(KEY),
};
