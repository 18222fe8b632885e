import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../errors/apiError';
import type { Database } from '../../database/schema';
import { countSecondsUntil } from './time';

// A whole office shares one address, so the limits per address are high.
const RATE_LIMITS = {
  failedSignInsPerAddress: { maxCount: 500, windowSeconds: 900 },
  unconfirmedSmsCodesPerUser: { maxCount: 10, windowSeconds: 3600 },
  noncesPerDevice: { maxCount: 60, windowSeconds: 60 },
  loginCodesPerAddress: { maxCount: 300, windowSeconds: 60 },
  approvalCodesPerUser: { maxCount: 300, windowSeconds: 60 },
  failedScansPerUser: { maxCount: 10, windowSeconds: 300 },
};
type RateLimitName = keyof typeof RATE_LIMITS;

/** An IPv6 address is reduced to its /64 network, all of which one client controls. */
export function getClientAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

function identifyCounter(name: RateLimitName, subject: string, time: Date) {
  const windowMs = RATE_LIMITS[name].windowSeconds * 1000;
  return { key: `${name} ${subject}`, expiresAt: new Date((Math.floor(time.getTime() / windowMs) + 1) * windowMs) };
}

/** Counts one request in the fixed window that contains `now`. The counters are shared by all server processes. */
export async function consumeRateLimit(
  database: Database,
  name: RateLimitName,
  subject: string,
  now: Date,
): Promise<void> {
  const { maxCount, windowSeconds } = RATE_LIMITS[name];
  const counter = identifyCounter(name, subject, now);
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('rateLimitCounters')
    .values({ ...counter, requestCount: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['key', 'expiresAt'])
        .doUpdateSet((builder) => ({ requestCount: builder('rateLimitCounters.requestCount', '+', 1) }))
        .where('rateLimitCounters.requestCount', '<', maxCount),
    )
    .executeTakeFirstOrThrow();
  if (numInsertedOrUpdatedRows) return;
  throw new ApiError('TOO_MANY_REQUESTS', `${name} is limited to ${maxCount} in ${windowSeconds} seconds`, {
    retryAfterSeconds: countSecondsUntil(counter.expiresAt, now),
  });
}

/** Reverts the `consumeRateLimit` call that was made at `consumedAt`. */
export async function releaseRateLimit(
  database: Database,
  name: RateLimitName,
  subject: string,
  consumedAt: Date,
): Promise<void> {
  await database
    .updateTable('rateLimitCounters')
    .set((builder) => ({ requestCount: builder('requestCount', '-', 1) }))
    .where((builder) => builder.and(identifyCounter(name, subject, consumedAt)))
    .execute();
}

/** Counts `runAttempt` unless it succeeds. It is counted first, so concurrent attempts cannot exceed the limit. */
export async function limitFailures<Result>(
  database: Database,
  name: RateLimitName,
  subject: string,
  now: Date,
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  await consumeRateLimit(database, name, subject, now);
  const result = await runAttempt();
  await releaseRateLimit(database, name, subject, now);
  return result;
}
