import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

/** Tells `listener` true whenever the app comes to the front, and false when it leaves. Gives a function that stops it. */
export function onFrontOrBack(listener) {
  if (AppState.currentState === 'background') listener(false);
  // iOS's `inactive` is still on screen.
  const subscription = AppState.addEventListener('change', (state) => state !== 'inactive' && listener(state === 'active'));
  return () => subscription.remove();
}

export const onForeground = (listener) => onFrontOrBack((isInFront) => isInFront && listener());

/** Tells `listener` whether there is a network, now and at each change. A server on the hall's own network needs no internet. */
export function onConnectivity(listener) {
  let last;
  // Android also reports each change of signal strength, which is no reason to cut a backoff short.
  function report({ type, isConnected, isInternetReachable }) {
    const network = [type, isConnected, isInternetReachable].join();
    if (network !== last) listener(isConnected !== false);
    last = network;
  }
  const subscription = addNetworkStateListener(report);
  getNetworkStateAsync().then(report, () => listener(true));
  return () => subscription.remove();
}
