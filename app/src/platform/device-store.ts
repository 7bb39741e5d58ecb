import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text that outlives a restart. Nothing secret belongs here. */
export interface DeviceStore {
  getItem(key: string): Promise<string | null | undefined>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export const deviceStore: DeviceStore = AsyncStorage;
