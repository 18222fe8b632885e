import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Runner } from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import { ApiError } from './apiError';
import type { ServerConfig } from './config';
import { startChangeNotifier } from './database/changeNotifier';
import { createDatabase, createPool } from './database/createDatabase';
import type { Dependencies } from './dependencies';
import { registerProcessorCallback } from './features/bankFeed/processorCallback';
import { registerBodyParsers } from './http/bodyParsers';
import { handleError } from './http/errorHandler';
import { registerProcedures } from './http/registerProcedures';
import { startWorker } from './jobs/worker';

export type ServerOptions = Pick<Dependencies, 'config' | 'paymentProcessor' | 'smsSender' | 'clock'> &
  Partial<Pick<Dependencies, 'payeeVerifier'>>;

export interface Server {
  /** Not listening yet, so that an entry point can add routes. */
  fastify: FastifyInstance;
  dependencies: Dependencies;
  pool: pg.Pool;
  startWorker(): Promise<void>;
  close(): Promise<void>;
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const { config } = options;
  const fastify = Fastify({ logger: { level: config.logLevel }, trustProxy: config.trustedProxies });
  const logger = fastify.log;
  function logConnectionError(error: unknown): void {
    logger.warn({ err: error }, 'database connection failed');
  }

  const pool = createPool(config.databaseUrl, config.databasePoolSize, logConnectionError);
  const database = createDatabase(pool);
  const changes = await startChangeNotifier(config.databaseUrl, database, logConnectionError);
  const dependencies: Dependencies = { payeeVerifier: null, ...options, database, changes, logger };
  let worker: Runner | undefined;

  await fastify.register(cookie);
  if (config.corsOrigins.length > 0) {
    await fastify.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['content-disposition'],
      maxAge: 7200,
    });
  }
  fastify.setErrorHandler(handleError);
  registerBodyParsers(fastify);
  registerProcedures(fastify, dependencies);
  await registerProcessorCallback(fastify, dependencies);
  fastify.get('/health/live', () => ({ status: 'ok' }));
  fastify.get('/health/ready', async () => {
    await sql`select 1`.execute(database).catch(() => {
      throw new ApiError('SERVICE_UNAVAILABLE', 'database is unreachable');
    });
    return { status: 'ok' };
  });

  return {
    fastify,
    dependencies,
    pool,
    async startWorker() {
      worker = await startWorker(dependencies, pool);
    },
    async close() {
      // Closing the notifier first ends the long polls that fastify.close() would wait for.
      await Promise.all([changes.close(), fastify.close(), worker?.stop()]);
      await changes.close();
      await pool.end();
    },
  };
}
