import { PHONE_RETURN_ADDRESS, type ReturnTo } from '@leads/contract/single-sign-on/routes';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export interface SystemBrowser {
  returnTo: ReturnTo;
  /** Resolves to the return address's query, where the router is not told of that by itself. */
  signInAt(url: string): Promise<string | undefined>;
}

export const systemBrowser: SystemBrowser = {
  returnTo: 'phone',
  async signInAt(url) {
    const result = await openAuthSessionAsync(url, PHONE_RETURN_ADDRESS);
    // Android comes back by a deep link, even to an app that it closed meanwhile.
    if (result.type !== 'success' || Platform.OS === 'android') return undefined;
    return new URL(result.url).search;
  },
};
