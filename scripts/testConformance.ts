import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const SUBDIRECTORIES = ['ecb', 'einvoices', 'iban', 'iso20022'];

const [directoryArgument, ...vitestArguments] = process.argv.slice(2);
// npm runs scripts in the project root and records the caller's directory in INIT_CWD.
const directory = resolve(process.env.INIT_CWD ?? '.', directoryArgument ?? '');
const missingNames = SUBDIRECTORIES.filter((name) => !existsSync(resolve(directory, name)));

if (directoryArgument === undefined || missingNames.length > 0) {
  if (directoryArgument !== undefined) console.error(`DIRECTORY ${directory} lacks ${missingNames.join(', ')}`);
  console.error('Usage: npm run test:conformance -- DIRECTORY [vitest arguments]');
  process.exit(2);
}

const { status, error } = spawnSync('vitest', ['run', '--project', 'conformance', ...vitestArguments], {
  stdio: 'inherit',
  env: { ...process.env, FIXTURES_DIRECTORY: directory },
});
if (error) throw error;
process.exitCode = status ?? 1;
