import { runInThisContext } from 'node:vm';
import { DeviceEventEmitter } from 'react-native';

/** The app calls the server by this name, which tells its requests from the test's own. */
export const SERVER_NAME = 'http://server.test';

// jest-expo's fetch is a stub. Node's is still there outside the sandbox.
const nodeFetch: typeof fetch = runInThisContext('fetch');

/** `pass` sends the request on to the server, with any changes given. */
type Interceptor = (request: {
  path: string;
  init: RequestInit;
  pass: (changes?: RequestInit) => Promise<Response>;
}) => Promise<Response>;

/** Stands in for the phone's radio and whatever lies between it and the server. */
export const network = {
  serverUrl: undefined as string | undefined,
  isConnected: true,
  /** The path of every request that the app has tried. */
  requests: [] as string[],
  intercept: undefined as Interceptor | undefined,
};

export async function phoneFetch(input, init) {
  const url = new URL(String(input));
  if (url.origin === network.serverUrl) return nodeFetch(url.href, init);
  if (url.origin !== SERVER_NAME) throw new Error(`Unexpected request to ${url.origin}`);

  network.requests.push(url.pathname);
  if (!network.isConnected) throw new TypeError(`Network request failed: ${url.href}`);
  const pass = (changes = {}) =>
    nodeFetch(network.serverUrl + url.pathname + url.search, { ...init, ...changes });
  return network.intercept ? network.intercept({ path: url.pathname, init, pass }) : pass();
}

const connection = () => ({
  type: network.isConnected ? 'cellular' : 'none',
  isConnected: network.isConnected,
  isInternetReachable: network.isConnected,
  details: null,
});

export const nativeNetInfo = {
  configure: () => undefined,
  addListener: () => undefined,
  removeListeners: () => undefined,
  getCurrentState: async () => connection(),
};

export function setAirplaneMode(isOn: boolean) {
  network.isConnected = !isOn;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection());
}
