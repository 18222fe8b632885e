import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import type pg from 'pg';
import { startChangeNotifier } from './database/changeNotifier';
import { createDatabase, createPool } from './database/createDatabase';
import type { Dependencies } from './dependencies';
import { getSessionCookieName } from './features/auth/cookies';
import { registerProcessorCallback } from './features/bankFeed/processorCallback';
import { registerBodyParsers } from './http/bodyParsers';
import { registerConnectionDrain } from './http/connectionDrain';
import { registerDesktopAssets } from './http/desktopAssets';
import { handleError } from './http/errorHandler';
import { registerHealthRoutes } from './http/health';
import { createLogger, RequestLogController } from './http/logging';
import { registerOpenApiRoute } from './http/openApi';
import { registerProcedures } from './http/registerProcedures';
import { registerRequestLimit } from './http/requestLimit';
import { registerSecurityHeaders } from './http/securityHeaders';
import { startWorker, type Worker } from './jobs/worker';

/** Time to receive a whole request, including the largest upload. */
const REQUEST_TIMEOUT_MS = 120_000;

export type ServerOptions = Pick<Dependencies, 'config' | 'paymentProcessor' | 'smsSender' | 'clock'> &
  Partial<Pick<Dependencies, 'payeeVerifier' | 'logger'>>;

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
  const fastify = Fastify({
    loggerInstance: options.logger ?? createLogger(config.logLevel),
    logController: new RequestLogController(),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // A request on an open connection is still served during shutdown, with "Connection: close".
    return503OnClosing: false,
    frameworkErrors: handleError,
  });
  const logger = fastify.log;
  function logConnectionError(error: unknown): void {
    logger.warn({ err: error }, 'database connection failed');
  }

  const pool = createPool(config.databaseUrl, config.databasePoolSize, logConnectionError);
  const database = createDatabase(pool);
  const changes = await startChangeNotifier(config.databaseUrl, database, logConnectionError);
  const dependencies: Dependencies = { payeeVerifier: null, ...options, database, changes, logger };
  let worker: Worker | undefined;

  registerConnectionDrain(fastify);
  registerSecurityHeaders(fastify, config);
  await fastify.register(cookie);
  if (config.corsOrigins.length > 0) {
    await fastify.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['content-disposition'],
      maxAge: 7200,
    });
  }
  await registerRequestLimit(fastify, config.maxRequestsPerMinute);
  fastify.setErrorHandler(handleError);
  registerBodyParsers(fastify);
  registerProcedures(fastify, dependencies);
  await registerProcessorCallback(fastify, dependencies);
  registerHealthRoutes(fastify, database);
  registerOpenApiRoute(fastify, config.publicUrl, getSessionCookieName(config));
  await registerDesktopAssets(fastify, config.webDirectory);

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
