import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

const OFFLINE_RECHECK_INTERVAL_MS = 3000;

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  let recheckTimer: ReturnType<typeof setTimeout> | undefined;

  function reportState({ isConnected = true }: NetworkState): void {
    clearTimeout(recheckTimer);
    // An offline report blocks every request, so recovery must not depend on a later event.
    if (!isConnected) recheckTimer = setTimeout(readState, OFFLINE_RECHECK_INTERVAL_MS);
    listener(isConnected);
  }

  function readState(): void {
    getNetworkStateAsync().then(reportState, () => reportState({}));
  }

  const subscriptions = [addNetworkStateListener(reportState), AppState.addEventListener('change', readState)];
  readState();
  return () => {
    clearTimeout(recheckTimer);
    for (const subscription of subscriptions) subscription.remove();
  };
}
