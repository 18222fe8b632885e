import Fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { STUCK_PAYMENT_MINUTES } from '../config';
import type { Server } from '../createServer';
import type { Database } from '../database/schema';
import { listContradictingResults, listStuckPayments } from '../features/payments/operatorTools';

function recordRequestDurations(fastify: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests, by route pattern',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5, 30],
    registers: [registry],
  });
  fastify.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: request.routeOptions.url ?? 'none', status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}

async function countJobs(database: Database, state: 'due' | 'failing'): Promise<number> {
  const condition = state === 'due' ? sql`run_at <= now() and attempts < max_attempts` : sql`last_error is not null`;
  const { rows } = await sql<{ count: number }>`select count(*) from graphile_worker.jobs where ${condition}`.execute(
    database,
  );
  return rows[0]?.count ?? 0;
}

/** Instruments `server`, which must not be listening yet, and returns a second server for GET /metrics. */
export function createMetricsServer({ fastify, pool, dependencies }: Server): FastifyInstance {
  const { database, clock } = dependencies;
  const registry = new Registry();

  function addGauge(name: string, help: string, readValue: () => number | Promise<number>): void {
    new Gauge({
      name,
      help,
      registers: [registry],
      // The process metrics stay available while the database is unreachable.
      async collect() {
        this.set(await Promise.resolve(readValue()).catch(() => NaN));
      },
    });
  }

  collectDefaultMetrics({ register: registry });
  recordRequestDurations(fastify, registry);
  addGauge('database_pool_busy_connections', 'Connections in use', () => pool.totalCount - pool.idleCount);
  addGauge('database_pool_waiting_requests', 'Requests that wait for a connection', () => pool.waitingCount);
  addGauge('jobs_due', 'Jobs that are running or ready to run', () => countJobs(database, 'due'));
  addGauge('jobs_failing', 'Jobs whose last attempt failed', () => countJobs(database, 'failing'));
  addGauge('payments_stuck', 'Payments that list-stuck-payments reports', async () => {
    const dispatchedBefore = new Date(clock.getNow().getTime() - STUCK_PAYMENT_MINUTES * 60_000);
    return (await listStuckPayments(database, dispatchedBefore)).length;
  });
  addGauge(
    'payments_contradicted',
    'Results that list-contradicting-callbacks reports',
    async () => (await listContradictingResults(database)).length,
  );

  return Fastify().get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
