import { addNetworkStateListener } from 'expo-network';
import { connectivity } from '../../device/connectivity.js';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const LOCAL_WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: false };
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const CELLULAR = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };

test.each([
  ['losing the connection', WIFI, OFFLINE, 0],
  ['a repeated state', WIFI, WIFI, 0],
  ['reconnecting', OFFLINE, WIFI, 1],
  ['joining a network without internet', OFFLINE, LOCAL_WIFI, 1],
  ['passing a captive portal', LOCAL_WIFI, WIFI, 1],
  ['switching networks', WIFI, CELLULAR, 1]
])('the listener’s call count after %s', (_, previousState, nextState, expectedCount) => {
  const listener = jest.fn();
  connectivity.onReconnect(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  emitState(previousState);
  listener.mockClear();

  emitState({ ...nextState });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('unsubscribing removes the native listener', () => {
  const subscription = { remove: jest.fn() };
  addNetworkStateListener.mockReturnValueOnce(subscription);
  const unsubscribe = connectivity.onReconnect(jest.fn());
  unsubscribe();
  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
