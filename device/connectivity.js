import { addNetworkStateListener } from 'expo-network';

export const connectivity = {
  /** Calls `listener` when the device connects or changes network. Returns an unsubscribe function. */
  onReconnect(listener) {
    let previous = {};
    const subscription = addNetworkStateListener((state) => {
      // Android repeats the same state on every capability change, such as signal strength.
      const hasChanged =
        state.isConnected !== previous.isConnected ||
        state.isInternetReachable !== previous.isInternetReachable ||
        state.type !== previous.type;
      previous = state;
      // isInternetReachable is not required: the server may be on the local network.
      if (hasChanged && state.isConnected) listener();
    });
    return () => subscription.remove();
  }
};
