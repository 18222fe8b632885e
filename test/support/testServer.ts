import { DEFAULT_CONFIG } from '@bank/server/config';
import { createServer } from '@bank/server/createServer';
import { createFakePayeeVerifier } from '../../dev/fakePayeeVerifier';
import { disableSynchronousCommit } from '../../dev/localDatabase';
import { runDueJobs, runPeriodicTasks } from '../../dev/manualJobs';
import { createFakePaymentProcessor } from '../fakePaymentProcessor';
import { createFakeSmsSender } from '../fakeSmsSender';
import { createTestApiClient } from './apiClient';
import { createMigratedDatabase } from './temporaryDatabase';
import { createTestClock } from './testClock';

/** A Monday on which the bundled rates are current. */
export const START_TIME = '2027-01-04T09:00:00Z';

/**
 * Starts the real server on a free loopback port, with fakes and a temporary database.
 * Jobs run only through `runJobs`, unless `hasWorker` is true; payments then also complete by themselves.
 * With `peer`, the server shares the database, clock and fakes of that test server.
 */
export async function startTestServer({
  config = {},
  hasWorker = false,
  startTime = START_TIME,
  peer = undefined,
  ...adapters
} = {}) {
  const temporaryDatabase = peer ? undefined : await createMigratedDatabase();
  const databaseUrl = peer?.databaseUrl ?? temporaryDatabase.url;
  const clock = peer?.clock ?? createTestClock(startTime);
  const smsSender = peer?.smsSender ?? createFakeSmsSender();
  const paymentProcessor =
    peer?.paymentProcessor ??
    createFakePaymentProcessor({ getServerUrl: () => url, completionDelayMs: hasWorker ? 200 : null });
  const server = await createServer({
    config: {
      ...DEFAULT_CONFIG,
      databaseUrl: disableSynchronousCommit(databaseUrl),
      publicUrl: 'http://127.0.0.1',
      databasePoolSize: 6,
      workerConcurrency: 2,
      maxRequestsPerMinute: 1_000_000,
      logLevel: process.env.TEST_LOG_LEVEL ?? 'error',
      ...config,
    },
    clock,
    smsSender,
    paymentProcessor,
    payeeVerifier: createFakePayeeVerifier(),
    ...adapters,
  });
  const url = await server.fastify.listen({ host: '127.0.0.1', port: config.port ?? 0 });
  if (hasWorker) await server.startWorker();
  const { dependencies, pool } = server;

  /** Runs the jobs that are due; with `includeDelayed`, also those that wait for a later time. */
  async function runJobs({ includeDelayed = false } = {}) {
    if (includeDelayed) {
      await pool.query(
        'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())',
      );
    }
    await runDueJobs(server);
  }

  return {
    url,
    databaseUrl,
    dependencies,
    database: dependencies.database,
    pool,
    clock,
    smsSender,
    paymentProcessor,
    publicClient: createTestApiClient(url),
    runJobs,
    runPeriodicTasks: () => runPeriodicTasks(server),
    async close() {
      await server.close();
      await temporaryDatabase?.dropDatabase();
    },
  };
}
