import { DEFAULT_CONFIG } from '@bank/server/config';
import { createServer } from '@bank/server/createServer';
import { createWorkerOptions, tasks } from '@bank/server/jobs/worker';
import { runOnce } from 'graphile-worker';
import { createFakePaymentProcessor } from '../fakePaymentProcessor';
import { createFakeSmsSender } from '../fakeSmsSender';

export type SeedServer = Awaited<ReturnType<typeof startSeedServer>>;

/** Starts a private server whose clock the seed sets. Its SMS messages are discarded with it. */
export async function startSeedServer(databaseUrl: string, startTime: Date) {
  let now = startTime;
  const smsSender = createFakeSmsSender(() => undefined);
  const paymentProcessor = createFakePaymentProcessor({ getServerUrl: () => url, completionDelayMs: null });
  const server = await createServer({
    config: { ...DEFAULT_CONFIG, databaseUrl, publicUrl: 'http://127.0.0.1', databasePoolSize: 4, logLevel: 'error' },
    clock: { getNow: () => now },
    smsSender,
    paymentProcessor,
  });
  const { dependencies, pool } = server;
  const url: string = await server.fastify.listen({ host: '127.0.0.1', port: 0 });

  function runJobs(): Promise<void> {
    return runOnce(createWorkerOptions(dependencies, pool));
  }

  return {
    url,
    database: dependencies.database,
    smsSender,
    paymentProcessor,
    runJobs,
    getNow: () => now,
    setTime(time: Date): void {
      now = time;
    },
    async runPeriodicTasks(): Promise<void> {
      for (const task of tasks) if (task.schedule) await task.runTask(dependencies, {});
      await runJobs();
    },
    close: () => server.close(),
  };
}
