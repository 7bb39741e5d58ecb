import { runInThisContext } from 'node:vm';
import { DeviceEventEmitter } from 'react-native';

/** The app calls the server by this name, which tells its requests from the test's own. */
export const SERVER_NAME = 'http://server.test';

// jest-expo's fetch is a stub. Node's is still there outside the sandbox.
export const nodeFetch: typeof fetch = runInThisContext('fetch');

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
  blocksSockets: false,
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

/** Loads outside the sandbox, where a package would resolve to its build for browsers. */
export const nodeRequire = runInThisContext('process')
  .getBuiltinModule('module')
  .createRequire(__filename);

const NodeSocket = nodeRequire('ws');
const sockets = new Set<{ terminate(): void }>();

export class PhoneSocket extends NodeSocket {
  constructor(address: string) {
    const url = new URL(address);
    if (url.host !== new URL(SERVER_NAME).host) throw new Error(`Unexpected socket to ${url.host}`);
    super(network.serverUrl + url.pathname);
    sockets.add(this);
    // As on a phone, a failure is told by `close` alone.
    this.on('error', () => undefined).on('close', () => sockets.delete(this));
    if (!network.isConnected || network.blocksSockets) this.terminate();
  }
}

export function dropSockets() {
  for (const socket of sockets) socket.terminate();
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
  if (isOn) dropSockets();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection());
}
