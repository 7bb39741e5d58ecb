import { setStringAsync } from 'expo-clipboard';

/** Resolves to whether it worked. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}
