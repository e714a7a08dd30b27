import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Calls `onChange` with the current state and each change. Returns the unsubscribe function. */
  watchConnection(onChange: (isOnline: boolean) => void): () => void;
}

export const deviceNetworkMonitor: NetworkMonitor = {
  watchConnection(onChange) {
    // The reachability check polls a third-party host. Request timeouts cover a dead connection.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },
};
