import { QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createQueryClient } from '../api';
import { startQueryInvalidator } from './queryInvalidator';
import { waitForDelay } from './timers';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** The query returns the version that was current when its request began. */
function observeVersion({ latencyMs, meta = undefined }) {
  let version = 0;
  const queryClient = createQueryClient(Infinity);
  const invalidator = startQueryInvalidator(queryClient);
  const queryFn = vi.fn(async () => {
    const readVersion = version;
    await waitForDelay(latencyMs);
    return readVersion;
  });
  const observer = new QueryObserver(queryClient, { queryKey: ['version'], queryFn, meta });
  observer.subscribe(() => undefined);

  function publishChange() {
    version += 1;
    invalidator.invalidateQueries();
  }
  return { queryFn, publishChange, getVersion: () => observer.getCurrentResult().data };
}

test('a change during the first fetch is not lost', async () => {
  const { queryFn, publishChange, getVersion } = observeVersion({ latencyMs: 2000 });
  await vi.advanceTimersByTimeAsync(100);

  publishChange();
  await vi.runAllTimersAsync();

  expect(getVersion()).toBe(1);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('100 changes in one second cause three refetches and end on the last version', async () => {
  const { queryFn, publishChange, getVersion } = observeVersion({ latencyMs: 20 });
  await vi.runAllTimersAsync();
  queryFn.mockClear();

  for (let index = 0; index < 100; index += 1) {
    publishChange();
    await vi.advanceTimersByTimeAsync(10);
  }
  await vi.runAllTimersAsync();

  expect(getVersion()).toBe(100);
  expect(queryFn).toHaveBeenCalledTimes(3);
});

test('a query with isLive false is not refetched', async () => {
  const { publishChange, getVersion } = observeVersion({ latencyMs: 20, meta: { isLive: false } });
  await vi.runAllTimersAsync();

  publishChange();
  await vi.runAllTimersAsync();

  expect(getVersion()).toBe(0);
});
