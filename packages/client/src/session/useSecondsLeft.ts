import { useCallback, useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

/** Counts down to `deadline`, a time of the device's clock in milliseconds. */
export function useSecondsLeft(deadline: number): number {
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const interval = setInterval(() => {
        if (Date.now() >= deadline) clearInterval(interval);
        onTick();
      }, TICK_INTERVAL_MS);
      return () => clearInterval(interval);
    },
    [deadline],
  );
  return useSyncExternalStore(subscribeToTicks, () => Math.max(0, Math.ceil((deadline - Date.now()) / 1000)));
}
