import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppHidden() {
  return AppState.currentState === 'background' || AppState.currentState === 'inactive';
}

/** True in the background and in the app switcher. */
export function useIsAppHidden(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppHidden);
}
