import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import type { NetworkService } from '../NetworkService';

export function createNativeNetwork(apiUrl: string): NetworkService {
  // The default probe is a Google host, which some countries block.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
  });
  return {
    httpAdapter: axios.getAdapter('xhr'),
    WebSocket,
    onConnectivityChange(listener) {
      // null means not determined yet, which counts as online.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
    },
  };
}
