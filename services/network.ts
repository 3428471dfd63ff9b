import NetInfo, { type NetInfoStateType } from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Reports a change of the device's connection. The returned function unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check calls a Google host. Requests to our own server show reachability instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      let lastType: NetInfoStateType | undefined;
      return NetInfo.addEventListener(({ type, isConnected }) => {
        // A switch from Wi-Fi to mobile data breaks open sockets just as an outage does.
        if (lastType !== undefined && lastType !== type && isConnected) {
          listener(false);
        }
        lastType = type;
        listener(isConnected !== false);
      });
    },
  };
}
