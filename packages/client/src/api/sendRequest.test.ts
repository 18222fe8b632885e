import { afterEach, expect, test, vi } from 'vitest';
import { sendRequest } from './sendRequest';

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('a response whose body stalls times out with NO_RESPONSE', async () => {
  vi.useFakeTimers();
  vi.stubGlobal('fetch', async (_url, { signal }) => {
    const start = (controller) => signal.addEventListener('abort', () => controller.error(signal.reason));
    return new Response(new ReadableStream({ start }));
  });
  const request = { method: 'POST', url: new URL('https://bank.invalid/api/orders'), headers: {}, body: {} };

  const result = sendRequest(request, 20_000).catch((error) => error);
  await vi.advanceTimersByTimeAsync(20_000);

  expect(await result).toMatchObject({ code: 'NO_RESPONSE' });
});
