import { afterEach, expect, test, vi } from 'vitest';
import { sendRequest } from './sendRequest';

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

const request = { method: 'GET', url: new URL('https://bank.invalid/api/exports'), headers: {} };

/** Like Expo's fetch on Android, the response ignores the signal, and `arrayBuffer()` hides a failure of the body. */
function stubDownload(finishBody) {
  const chunks = [Uint8Array.of(1, 2), Uint8Array.of(3)];
  vi.stubGlobal('fetch', async () => ({
    ok: true,
    headers: new Headers({ 'content-disposition': 'attachment; filename="payments.csv"', 'content-type': 'text/csv' }),
    body: new ReadableStream({
      pull: (controller) => (chunks.length > 0 ? controller.enqueue(chunks.shift()) : finishBody(controller)),
    }),
    arrayBuffer: async () => Uint8Array.of(1, 2, 3).buffer,
  }));
}

test('a download joins its chunks', async () => {
  stubDownload((controller) => controller.close());
  const response = await sendRequest(request, 20_000);
  expect(await response.body()).toEqual({
    fileName: 'payments.csv',
    mediaType: 'text/csv',
    content: Uint8Array.of(1, 2, 3),
  });
});

test('a truncated download fails with NO_RESPONSE', async () => {
  stubDownload((controller) => controller.error(new Error('connection reset')));
  await expect(sendRequest(request, 20_000)).rejects.toMatchObject({ code: 'NO_RESPONSE' });
});

test('a response whose body stalls times out with NO_RESPONSE', async () => {
  vi.useFakeTimers();
  stubDownload(() => undefined);

  const result = sendRequest(request, 20_000).catch((error) => error);
  await vi.advanceTimersByTimeAsync(20_000);

  expect(await result).toMatchObject({ code: 'NO_RESPONSE' });
});
