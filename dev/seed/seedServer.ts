import { DEFAULT_CONFIG } from '@bank/server/config';
import { createServer } from '@bank/server/createServer';
import { createFakePaymentProcessor } from '../fakePaymentProcessor';
import { createFakeSmsSender } from '../fakeSmsSender';
import { disableSynchronousCommit } from '../localDatabase';
import { runDueJobs, runPeriodicTasks } from '../manualJobs';

export type SeedServer = Awaited<ReturnType<typeof startSeedServer>>;

/** Starts a private server whose clock the seed sets. Its SMS messages are discarded with it. */
export async function startSeedServer(databaseUrl: string, startTime: Date) {
  let now = startTime;
  const smsSender = createFakeSmsSender(() => undefined);
  const paymentProcessor = createFakePaymentProcessor({ getServerUrl: () => url, completionDelayMs: null });
  const server = await createServer({
    config: {
      ...DEFAULT_CONFIG,
      databaseUrl: disableSynchronousCommit(databaseUrl),
      publicUrl: 'http://127.0.0.1',
      databasePoolSize: 4,
      logLevel: 'error',
    },
    clock: { getNow: () => now },
    smsSender,
    paymentProcessor,
  });
  const url: string = await server.fastify.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    dependencies: server.dependencies,
    database: server.dependencies.database,
    smsSender,
    paymentProcessor,
    runJobs: () => runDueJobs(server),
    getNow: () => now,
    setTime(time: Date): void {
      now = time;
    },
    runPeriodicTasks: () => runPeriodicTasks(server),
    close: () => server.close(),
  };
}
