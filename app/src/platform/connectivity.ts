import NetInfo from '@react-native-community/netinfo';
import { serverAddress } from './server-address';

export function watchConnectivity(onChange: (online: boolean) => void): () => void {
  // Left alone, NetInfo probes a third party, and calls a network that has only our server offline.
  NetInfo.configure({
    reachabilityUrl: `${serverAddress()}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status === 200,
    useNativeReachability: false,
  });
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onChange(isConnected !== false && isInternetReachable !== false),
  );
}

/** Whether there is any network at all. A phone also counts as offline when only the server is down. */
export async function hasNetwork(): Promise<boolean> {
  return (await NetInfo.fetch()).isConnected !== false;
}

/** Mobile data or a hotspot. */
export async function isMetered(): Promise<boolean> {
  const { type, details } = await NetInfo.fetch();
  return type === 'cellular' || details?.isConnectionExpensive === true;
}
