import * as SecureStore from 'expo-secure-store';

/** What proves a sign-in to the server. */
export interface Credential {
  /** Left out in a browser, where a cookie holds it. */
  refreshToken?: string;
  /** Of a refresh that was sent, and whose reply has not come. */
  attemptId?: string;
}

export interface Vault {
  refreshTokenIn: 'body' | 'cookie';
  /** Null when there is none. Rejects when that cannot be known, as on a locked phone. */
  read(): Promise<Credential | null>;
  write(credential: Credential): Promise<void>;
  clear(): Promise<void>;
}

const KEY = 'credential';

// A copy restored to a second phone would replay the token, which ends the first phone's sign-in.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  refreshTokenIn: 'body',
  async read() {
    const stored = await SecureStore.getItemAsync(KEY, options);
    return stored === null ? null : (JSON.parse(stored) as Credential);
  },
  write: (credential) => SecureStore.setItemAsync(KEY, JSON.stringify(credential), options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
