import { addNetworkStateListener } from 'expo-network';

export const connectivity = {
  /** Calls back whenever the device joins a network, until the returned function is called. */
  onReconnect(listener) {
    // Not isInternetReachable: a server on the studio's own network needs no internet.
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  }
};
