/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishDelay, signal?.aborted ? 0 : delayMs);
    function finishDelay(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishDelay);
      resolve();
    }
    signal?.addEventListener('abort', finishDelay);
  });
}

/** Runs `callback` at once, then at most once per `intervalMs`. The last request is never dropped. */
export function createThrottle(callback: () => void, intervalMs: number) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isPending = false;

  function cancelRun(): void {
    clearTimeout(timer);
    timer = undefined;
    isPending = false;
  }

  function runNow(): void {
    cancelRun();
    timer = setTimeout(() => (isPending ? runNow() : cancelRun()), intervalMs);
    callback();
  }

  function requestRun(): void {
    if (timer === undefined) runNow();
    else isPending = true;
  }

  return { requestRun, runNow, cancelRun };
}
