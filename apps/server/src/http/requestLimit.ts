import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../errors/apiError';

const WINDOW_MS = 60_000;
const MAX_TRACKED_ADDRESSES = 100_000;

/** Limits each client address in this process. The limits that hold across processes are in the auth feature. */
export async function registerRequestLimit(fastify: FastifyInstance, maxRequestsPerMinute: number): Promise<void> {
  await fastify.register(rateLimit, {
    global: false,
    max: maxRequestsPerMinute,
    timeWindow: WINDOW_MS,
    cache: MAX_TRACKED_ADDRESSES,
  });
  const countRequest = fastify.createRateLimit();
  // The plugin's own hook runs after authorization, so it would not count requests with an invalid token.
  fastify.addHook('onRequest', async (request) => {
    const usage = await countRequest(request);
    if (usage.isAllowed || !usage.isExceeded || request.routeOptions.url?.startsWith('/health/')) return;
    throw new ApiError('TOO_MANY_REQUESTS', `address exceeded ${maxRequestsPerMinute} requests per minute`, {
      retryAfterSeconds: usage.ttlInSeconds,
    });
  });
}
