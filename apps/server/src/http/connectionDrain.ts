import type { ServerResponse } from 'node:http';
import type { FastifyInstance } from 'fastify';

const CHECK_INTERVAL_MS = 20;

/**
 * Ends all connections once the server is closing and no request is running. Node alone would keep a
 * connection that was busy or still unused at the start of the shutdown until its keep-alive timeout.
 */
export function registerConnectionDrain(fastify: FastifyInstance): void {
  const { server } = fastify;
  let runningRequestCount = 0;
  let timer: NodeJS.Timeout | undefined;

  function handleResponseClose(): void {
    runningRequestCount--;
  }

  server.on('request', (_request, response: ServerResponse) => {
    runningRequestCount++;
    response.on('close', handleResponseClose);
  });
  fastify.addHook('preClose', (done) => {
    timer = setInterval(() => {
      if (runningRequestCount === 0) server.closeAllConnections();
      else server.closeIdleConnections();
    }, CHECK_INTERVAL_MS);
    done();
  });
  fastify.addHook('onClose', (_instance, done) => {
    clearInterval(timer);
    done();
  });
}
