import { del, get, keys, set } from 'idb-keyval';
import type { DeviceStore } from './device-store';

export const deviceStore: DeviceStore = {
  getItem: async (key) => get<string>(key),
  setItem: async (key, value) => set(key, value),
  removeItem: async (key) => del(key),
  getAllKeys: async () => keys<string>(),
};
