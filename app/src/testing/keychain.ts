const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** Stands in for expo-secure-store's native side. */
export const keychain = {
  values: new Map<string, string>(),
  /** While true, every call fails. */
  isLocked: false,
  /** Whether an iPhone would give out the last value while its screen is locked. */
  isReadableInPocket: false,
};

function unlocked() {
  if (keychain.isLocked) throw new Error('User interaction is not allowed');
  return keychain.values;
}

export const nativeKeychain = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  getValueWithKeyAsync: async (key) => unlocked().get(key) ?? null,
  async setValueWithKeyAsync(value, key, { keychainAccessible }) {
    if (Buffer.byteLength(value) > 2048) throw new Error('The value is too large');
    unlocked().set(key, value);
    keychain.isReadableInPocket = keychainAccessible === AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  },
  deleteValueWithKeyAsync: async (key) => void unlocked().delete(key),
};
