import { useClient } from '@bank/client/session';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Returns the props of the root view, to which every input event bubbles. */
export function useActivityHandlers() {
  const { recordActivity, setForeground } = useClient();
  const pathname = usePathname();

  // A screen reader activates controls without touch events, so navigation also counts.
  useEffect(() => {
    recordActivity();
  }, [recordActivity, pathname]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      // "inactive" is transient: the app switcher or the biometric prompt on iOS.
      if (state !== 'inactive') setForeground(state === 'active');
    });
    return () => subscription.remove();
  }, [setForeground]);

  return {
    onTouchStart: recordActivity,
    onPointerDown: recordActivity,
    onWheel: recordActivity,
    onKeyDownCapture: recordActivity,
    // The on-screen keyboard produces only change events.
    onChange: recordActivity,
  };
}
