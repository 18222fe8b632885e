import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { startTestServer } from '../../support/testServer';

test('closing answers a running request, then ends its connection and an unused one', async () => {
  const server = await startTestServer();
  const { port, hostname } = new URL(server.url);
  const unusedSocket = connect(Number(port), hostname);
  await once(unusedSocket, 'connect');
  const busySocket = connect(Number(port), hostname);
  const headers = ['Host: localhost', 'Content-Type: application/json', 'Content-Length: 2', 'Expect: 100-continue'];
  busySocket.write(`POST /auth/sign-in HTTP/1.1\r\n${headers.join('\r\n')}\r\n\r\n`);
  await once(busySocket, 'readable');

  const closed = server.close();
  await expect
    .poll(() => fetch(`${server.url}/health/live`).catch(() => 'refused'), { timeout: 30_000 })
    .toBe('refused');
  busySocket.write('{}');

  expect(await text(busySocket)).toContain('"code":"BAD_REQUEST"');
  expect(await text(unusedSocket)).toBe('');
  await closed;
});
