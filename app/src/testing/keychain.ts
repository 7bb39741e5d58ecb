/** Stands in for expo-secure-store's native side. */
export const keychain = {
  values: new Map<string, string>(),
  /** While true, every call fails. */
  isLocked: false,
};

function unlocked() {
  if (keychain.isLocked) throw new Error('User interaction is not allowed');
  return keychain.values;
}

export const nativeKeychain = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key) => unlocked().get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => void unlocked().set(key, value),
  deleteValueWithKeyAsync: async (key) => void unlocked().delete(key),
};
