import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Reports a change of the device's connection. The returned function unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check calls a Google host. Requests to our own server show reachability instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)) };
}
