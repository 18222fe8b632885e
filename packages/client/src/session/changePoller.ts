import { isServerRefusal, type Api } from '../api';
import { waitForDelay } from './timers';

const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 4000;

interface ChangePollerOptions {
  api: Api;
  onChange: () => void;
  onReachability: (isReachable: boolean) => void;
}

/** Long-polls for changes. A request without a cursor returns at once, so it doubles as the reachability probe. */
export function startChangePoller({ api, onChange, onReachability }: ChangePollerOptions) {
  let controller = new AbortController();
  let cursor: string | undefined;
  let isProbing = true;

  async function pollChanges(signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    do {
      try {
        const response = await api.changes.waitForChange.call({ cursor: isProbing ? undefined : cursor }, { signal });
        if (signal.aborted) return;
        const hasChanged = cursor !== undefined && response.cursor !== cursor;
        cursor = response.cursor;
        if (!isProbing) failureCount = 0;
        isProbing = false;
        onReachability(true);
        if (hasChanged) {
          onChange();
          // Bounds the request rate while changes arrive continuously.
          await waitForDelay(MIN_RETRY_DELAY_MS, signal);
        }
      } catch (error) {
        if (signal.aborted) return;
        // One dropped long poll is normal on a mobile network; only a failed probe means offline.
        if (isProbing && !isServerRefusal(error)) onReachability(false);
        isProbing = true;
        await waitForDelay(Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount++, MAX_RETRY_DELAY_MS), signal);
      }
    } while (signal === controller.signal && !controller.signal.aborted);
  }

  function restartPolling(): void {
    controller.abort();
    controller = new AbortController();
    isProbing = true;
    void pollChanges(controller.signal);
  }

  void pollChanges(controller.signal);
  return {
    restartPolling,
    probeServer(): void {
      if (!isProbing) restartPolling();
    },
    stop: () => controller.abort(),
  };
}
