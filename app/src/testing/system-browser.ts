import { DeviceEventEmitter, Linking } from 'react-native';

/** Stands in for the phone's browser. `visit` resolves to the app's address that a page ends at. */
export const browser = { visit: undefined as ((url: string) => Promise<string>) | undefined };

export const nativeBrowser = {
  // iOS hands the address to the caller.
  openAuthSessionAsync: async (url) => ({ type: 'success', url: await browser.visit(url) }),
  // Android opens it as a deep link.
  async openBrowserAsync(url) {
    void browser.visit(url).then((end) => DeviceEventEmitter.emit('url', { url: end }));
    return { type: 'opened' };
  },
};

/** The presets stub both ways of listening for links. Call this before launching the app. */
export function deliverDeepLinks() {
  const listen = (type, listener) => DeviceEventEmitter.addListener(type, listener);
  Linking.addEventListener = jest.requireMock('expo-linking').addEventListener = listen;
}
