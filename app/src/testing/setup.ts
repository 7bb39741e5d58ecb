import { Asset } from 'expo-asset';
import { AppState, NativeModules } from 'react-native';
import { addAppStateListener } from './app-state';
import { nativeNetInfo, nodeRequire, phoneFetch, PhoneSocket, SERVER_NAME } from './network';
import { newPhone } from './phone';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  __esModule: true,
  default: jest.requireActual('./keychain').nativeKeychain,
}));
jest.mock('expo-crypto/build/ExpoCrypto', () => ({
  __esModule: true,
  default: { getRandomValues: jest.requireActual('node:crypto').randomFillSync },
}));
jest.mock('expo-location/build/ExpoLocation', () => ({
  __esModule: true,
  default: jest.requireActual('./location').nativeLocation,
}));
jest.mock('react-native-webview', () => jest.requireActual('./web-view'));
jest.mock('../platform/viewer-page', () => ({
  ...jest.requireActual('../platform/viewer-page'),
  viewerPage: jest.requireActual('./files').bundledPage,
}));
jest.mock('pdfkit', () => jest.requireActual('./network').nodeRequire('pdfkit'));
jest.mock('expo-notifications', () => jest.requireActual('./notifications').expoNotifications);
jest.mock('expo-web-browser/build/ExpoWebBrowser', () => ({
  __esModule: true,
  default: jest.requireActual('./system-browser').nativeBrowser,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Their libraries throw on import without them.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
Asset.prototype.downloadAsync = async () => ({ localUri: 'file:///asset' });
Object.assign(NativeModules.RNCNetInfo, nativeNetInfo);
AppState.addEventListener = addAppStateListener;
globalThis.fetch = phoneFetch;
globalThis.WebSocket = PhoneSocket;
process.env.EXPO_PUBLIC_API_URL = SERVER_NAME;

// Cached queries and NetInfo's probes set timers that outlive the app, and would hold Jest open.
const longTimers = [];
const nodeSetTimeout = setTimeout;
globalThis.setTimeout = (callback, delay, ...rest) => {
  const timer = nodeSetTimeout(callback, delay, ...rest);
  if (delay >= 5000) longTimers.push(timer.unref());
  return timer;
};
afterAll(() => longTimers.forEach((timer) => clearTimeout(timer)));

// Each request in flight listens to the session's one signal, and Node warns at eleven.
nodeRequire('node:events').setMaxListeners(100);

// Loading a file can hold the thread while the server closes a connection left by the last one.
// Node notices that when it next polls, which it has done by the second turn.
beforeAll(async () => {
  const { setImmediate: nextTurn } = nodeRequire('node:timers/promises');
  await nextTurn();
  await nextTurn();
});

beforeEach(newPhone);
