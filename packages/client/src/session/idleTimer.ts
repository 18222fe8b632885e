import { IDLE_TIMEOUT_SECONDS } from '@bank/domain';
import { createThrottle } from './timers';

const CHECK_INTERVAL_MS = 1000;
const REPORT_INTERVAL_MS = 15_000;
const MAX_CLOCK_ROLLBACK_MS = 60_000;

interface IdleTimerOptions {
  lastActivityAt: number;
  reportActivity: (lastActivityAt: number) => void;
  onTimeout: () => void;
}

/** A device clock that was set back also counts as a timeout, because it would otherwise extend the session. */
export function isIdleTimeoutExceeded(lastActivityAt: number): boolean {
  const idleMs = Date.now() - lastActivityAt;
  return idleMs >= IDLE_TIMEOUT_SECONDS * 1000 || idleMs < -MAX_CLOCK_ROLLBACK_MS;
}

/** Compares wall-clock times, because timers do not run while the device sleeps. */
export function startIdleTimer({ lastActivityAt, reportActivity, onTimeout }: IdleTimerOptions) {
  const reportThrottle = createThrottle(() => reportActivity(lastActivityAt), REPORT_INTERVAL_MS);
  const interval = setInterval(enforceTimeout, CHECK_INTERVAL_MS);

  function enforceTimeout(): boolean {
    const isExceeded = isIdleTimeoutExceeded(lastActivityAt);
    if (isExceeded) onTimeout();
    return isExceeded;
  }

  return {
    enforceTimeout,
    recordActivity(): void {
      if (enforceTimeout()) return;
      lastActivityAt = Date.now();
      reportThrottle.requestRun();
    },
    flushActivity(): void {
      if (!enforceTimeout()) reportThrottle.runNow();
    },
    stop(): void {
      clearInterval(interval);
      reportThrottle.cancelRun();
    },
  };
}
