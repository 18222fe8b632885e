import { useClient } from '@bank/client/session';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';

/** Returns the props of the root view, to which every input event bubbles. */
export function useActivityHandlers() {
  const { recordActivity } = useClient();
  const pathname = usePathname();

  // A screen reader activates controls without touch events, so navigation also counts.
  useEffect(() => {
    recordActivity();
  }, [recordActivity, pathname]);

  return {
    onTouchStart: recordActivity,
    onPointerDown: recordActivity,
    onWheel: recordActivity,
    onKeyDownCapture: recordActivity,
    // The on-screen keyboard produces only change events.
    onChange: recordActivity,
  };
}
