import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { buildDesktop, buildServer, SERVER_OUTPUT_DIRECTORY } from '../../scripts/buildSteps';

/** Builds the server, and with `hasDesktop` the desktop assets, in a directory of its own. */
export async function createProductionBuild({ hasDesktop = false } = {}) {
  await mkdir(SERVER_OUTPUT_DIRECTORY, { recursive: true });
  const directory = await mkdtemp(join(SERVER_OUTPUT_DIRECTORY, 'test-'));
  await buildServer(directory);
  if (hasDesktop) await buildDesktop(directory);
  return { directory, removeBuild: () => rm(directory, { recursive: true }) };
}

/** Keeps the connection defaults of PostgreSQL and drops every product setting of the caller. */
function createProcessEnvironment(settings) {
  const inheritedEntries = Object.entries(process.env).filter(([name]) => /^(PG\w+|PATH|HOME|USER)$/.test(name));
  return { ...Object.fromEntries(inheritedEntries), ...settings };
}

/** `bank` and `twilio` come from `startMockBank` and `startMockTwilio`. */
export function createProductionSettings({ databaseUrl, bank, twilio }) {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'http://127.0.0.1',
    PORT: '0',
    BANK_API_URL: bank.url,
    BANK_API_KEY: bank.apiKey,
    BANK_CALLBACK_SECRET: bank.callbackSecret,
    BANK_BIC: 'COBADEFFXXX',
    TWILIO_BASE_URL: twilio.url,
    TWILIO_ACCOUNT_SID: twilio.accountSid,
    TWILIO_AUTH_TOKEN: twilio.authToken,
    TWILIO_FROM: 'Bank',
  };
}

/** Runs a command to its end. Resolves to `{ exitCode, stdout, stderr }`. */
export function runProcess(command, commandArguments, settings, cwd?) {
  return new Promise((resolve) => {
    execFile(command, commandArguments, { env: createProcessEnvironment(settings), cwd }, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

export function parseJsonLines(text) {
  return text
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line));
}

export function createAdminCli(build, databaseUrl) {
  /** An object among the arguments holds options: `{ 'time-zone': 'UTC' }` becomes `--time-zone=UTC`. */
  function runCommand(...commandArguments) {
    const texts = commandArguments.flatMap((argument) =>
      typeof argument === 'string' ? argument : Object.entries(argument).map(([name, value]) => `--${name}=${value}`),
    );
    return runProcess(process.execPath, [join(build.directory, 'admin.js'), ...texts], { DATABASE_URL: databaseUrl });
  }

  /** Runs a command that must succeed, and returns the records that it prints. */
  async function readRecords(...commandArguments) {
    const { exitCode, stdout, stderr } = await runCommand(...commandArguments, '--json');
    if (exitCode !== 0) throw new Error(`${commandArguments[0]} exited with ${exitCode}: ${stdout}${stderr}`);
    return parseJsonLines(stdout);
  }

  return { runCommand, readRecords };
}

/** Resolves once the server listens and its worker runs. Rejects with its standard error if it exits before. */
export async function startProductionServer(build, settings, { keepsLogLines = true } = {}) {
  const child = spawn(process.execPath, [join(build.directory, 'main.js')], {
    env: createProcessEnvironment(settings),
  });
  const closed = once(child, 'close');
  const logLines = [];
  let stderr = '';
  child.stderr.on('data', (chunk) => (stderr += chunk));

  // This line has the level "info", so LOG_LEVEL must include it.
  const { url, metricsUrl } = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      if (keepsLogLines) logLines.push(line);
      if (line.includes('"msg":"server started"')) resolve(JSON.parse(line));
    });
    closed.then(([exitCode]) => reject(new Error(`server exited with ${exitCode}: ${stderr}`)), reject);
  });

  return {
    url,
    metricsUrl,
    logLines,
    pid: child.pid,
    /** Resolves to `{ exitCode, stderr }`. */
    async stopServer(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await closed;
      return { exitCode, stderr };
    },
  };
}
