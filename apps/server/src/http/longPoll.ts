import { LONG_POLL_SECONDS } from '@bank/contract';
import type { FastifyReply } from 'fastify';

/** Returns a signal that aborts when the long poll times out or its client disconnects. */
export function createLongPollSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const timer = setTimeout(abortPoll, LONG_POLL_SECONDS * 1000).unref();
  function abortPoll(): void {
    clearTimeout(timer);
    controller.abort();
  }
  reply.raw.once('close', abortPoll);
  return controller.signal;
}
