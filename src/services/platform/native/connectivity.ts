import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../types';

export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    // Android's own check probes a Google address, which says nothing about apiUrl.
    useNativeReachability: false,
  });
  return {
    // Both values are null until they are known, which counts as online.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
