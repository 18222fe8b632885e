import { once } from 'node:events';
import { createServer as createTcpServer } from 'node:net';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { DEFAULT_CONFIG } from '@bank/server/config';
import { createServer, type Server } from '@bank/server/createServer';
import { describeError } from '@bank/server/errors/describeError';
import { systemClock } from '@bank/server/ports/clock';
import { createServer as createViteServer } from 'vite';
import { registerConsole } from './console/registerConsole';
import { createFakePayeeVerifier } from './fakePayeeVerifier';
import { createFakePaymentProcessor } from './fakePaymentProcessor';
import { createFakeSmsSender } from './fakeSmsSender';
import { buildInstructions } from './instructions';
import { getDatabaseUrl } from './localDatabase';
import { startPhoneServer } from './phoneServer';
import { prepareDatabase } from './prepareDatabase';
import { seedDatabase } from './seed/seedDatabase';

const HOST = '127.0.0.1';
const PORTS = { api: 3000, desktop: 5173, phone: 8081 };
const URLS = {
  api: `http://localhost:${PORTS.api}`,
  desktop: `http://localhost:${PORTS.desktop}`,
  phone: `http://localhost:${PORTS.phone}`,
};
const API_ADDRESS = `http://${HOST}:${PORTS.api}`;
const PAYMENT_DELAY_MS = 2000;
const PARENT_CHECK_INTERVAL_MS = 500;
const SHUTDOWN_TIMEOUT_MS = 3000;

let apiServer: Server | undefined;
let isStopping = false;

async function assertPortFree(port: number): Promise<void> {
  const probe = createTcpServer().listen(port, HOST);
  await once(probe, 'listening').catch(() => {
    throw new Error(`port ${port} is in use; stop the process that listens on it, such as another "npm run dev"`);
  });
  await once(probe.close(), 'close');
}

async function startApiServer(databaseUrl: string): Promise<Server> {
  const smsSender = createFakeSmsSender(console.log);
  const server = await createServer({
    config: {
      ...DEFAULT_CONFIG,
      databaseUrl,
      publicUrl: URLS.desktop,
      appLinkPrefix: `${URLS.phone}/`,
      corsOrigins: [URLS.phone, `http://${HOST}:${PORTS.phone}`],
      logLevel: 'warn',
    },
    clock: systemClock,
    smsSender,
    paymentProcessor: createFakePaymentProcessor({
      getServerUrl: () => API_ADDRESS,
      completionDelayMs: PAYMENT_DELAY_MS,
    }),
    payeeVerifier: createFakePayeeVerifier(),
  });
  await registerConsole(server, smsSender.messages);
  await server.fastify.listen({ host: HOST, port: PORTS.api });
  await server.startWorker();
  return server;
}

async function startApiAndDesktop(databaseUrl: string, shouldReset: boolean): Promise<void> {
  await prepareDatabase(databaseUrl, {
    shouldReset,
    runSeed() {
      console.log('Creating a year of demo data…');
      return seedDatabase({ databaseUrl, now: systemClock.getNow() });
    },
  });
  apiServer = await startApiServer(databaseUrl);
  const desktopServer = await createViteServer({
    root: join(import.meta.dirname, '../apps/web'),
    logLevel: 'warn',
    clearScreen: false,
  });
  await desktopServer.listen(PORTS.desktop);
}

function stopServers(exitCode: number, message?: string): void {
  if (isStopping) return;
  isStopping = true;
  if (message) console.error(`error: ${message}`);
  setTimeout(() => process.exit(exitCode), SHUTDOWN_TIMEOUT_MS);
  void Promise.resolve(apiServer?.close()).finally(() => process.exit(exitCode));
}

async function startServers(): Promise<void> {
  const { values } = parseArgs({ options: { reset: { type: 'boolean', default: false } } });
  const databaseUrl = getDatabaseUrl(process.env);
  for (const port of Object.values(PORTS)) await assertPortFree(port);

  console.log('Bundling the phone app; the first time takes about a minute…');
  const phoneServer = startPhoneServer(PORTS.phone, { ...process.env, EXPO_PUBLIC_API_URL: API_ADDRESS });
  void phoneServer.exited.then(() => stopServers(1, 'the Expo server exited'));
  await Promise.all([phoneServer.waitUntilReady(), startApiAndDesktop(databaseUrl, values.reset)]);
  console.log(buildInstructions(URLS));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopServers(0));
// A signal sent to npm alone ends only the shell that is the parent of this process.
const parentId = process.ppid;
setInterval(() => {
  if (process.ppid !== parentId) stopServers(0);
}, PARENT_CHECK_INTERVAL_MS).unref();
await startServers().catch((error: unknown) => stopServers(1, describeError(error)));
