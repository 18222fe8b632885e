import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { createBankPaymentProcessor } from './adapters/bank/bankPaymentProcessor';
import { createHttpPayeeVerifier } from './adapters/httpPayeeVerifier';
import { createTwilioSmsSender } from './adapters/twilioSmsSender';
import { assertMigrated } from './database/assertMigrated';
import { createServer } from './createServer';
import { describeError } from './errors/describeError';
import { createMetricsServer } from './http/metrics';
import { systemClock } from './ports/clock';
import { readProductionConfig } from './settings/productionConfig';

/** Longer than a request to the bank, so that a running dispatch can record its result. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startProductionServer(): Promise<void> {
  const webDirectory = join(import.meta.dirname, 'web');
  const config = readProductionConfig(process.env, existsSync(webDirectory) ? webDirectory : null);
  const server = await createServer({
    config: config.server,
    clock: systemClock,
    paymentProcessor: createBankPaymentProcessor(config.bank, systemClock),
    smsSender: createTwilioSmsSender(config.twilio),
    payeeVerifier: config.payeeVerification && createHttpPayeeVerifier(config.payeeVerification, systemClock),
  });
  const { database, logger } = server.dependencies;
  await assertMigrated(database, config.server.databaseUrl);
  if (!config.server.webDirectory) logger.warn('desktop banking is not served; run: npm run build:desktop');
  if (!config.payeeVerification) logger.warn('PAYEE_VERIFICATION_URL is not set; every result is "not possible"');

  const metricsServer = config.metrics && createMetricsServer(server);
  const metricsUrl = config.metrics && (await metricsServer?.listen(config.metrics));
  const url = await server.fastify.listen({ host: config.server.host, port: config.server.port });
  if (config.server.workerConcurrency > 0) await server.startWorker();

  // The default handler of Node would print every property of the error, including row values.
  function exitWithError(error: unknown): never {
    logger.fatal({ err: error }, 'server failed');
    process.exit(1);
  }

  async function stopServer(signal: NodeJS.Signals): Promise<void> {
    logger.info({ signal }, 'server stopping');
    setTimeout(
      () => exitWithError(new Error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`)),
      SHUTDOWN_TIMEOUT_MS,
    ).unref();
    await metricsServer?.close();
    await server.close();
    logger.info('server stopped');
  }

  let shutdown: Promise<void> | undefined;
  process.on('uncaughtException', exitWithError);
  // npm forwards a signal that the terminal has also delivered, so a second signal is ignored.
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => void (shutdown ??= stopServer(signal)));
  logger.info({ url, metricsUrl }, 'server started');
}

await startProductionServer().catch((error: unknown) => {
  console.error(`error: ${describeError(error)}`);
  process.exit(1);
});
