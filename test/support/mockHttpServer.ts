import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * Starts a loopback server that records its `requests`. `handleRequest` returns `{ status, headers, body }`.
 * An entry of `queuedResponses` replaces the next response: such an object, or a function that
 * receives the raw response and a function that runs `handleRequest`.
 */
export async function startMockHttpServer(handleRequest) {
  const requests = [];
  const queuedResponses = [];
  const server = createServer(async (message, response) => {
    const body = await text(message).catch(() => null);
    if (body === null) return;
    const request = { method: message.method, path: message.url, headers: message.headers, body };
    requests.push(request);
    const reply = queuedResponses.shift() ?? handleRequest(request);
    if (typeof reply === 'function') reply(response, () => handleRequest(request));
    else response.writeHead(reply.status, reply.headers).end(reply.body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    queuedResponses,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

export function createJsonResponse(status, value) {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(value) };
}

/** A queued response: the server processes the request and never answers. */
export function withholdResponse(_response, processRequest) {
  processRequest();
}
