import { describeError } from '../errors/describeError';
import { readDatabaseUrl } from '../settings/productionConfig';
import { addApiKeyCommands } from './apiKeyCommands';
import { addBusinessCommands } from './businessCommands';
import { createCli } from './cli';
import { addDatabaseCommands } from './databaseCommands';
import { addImportCommands } from './importCommands';
import { addPaymentCommands } from './paymentCommands';
import { addUserCommands } from './userCommands';

// npm runs a script in the project root and records the caller's directory in INIT_CWD.
const { INIT_CWD, npm_lifecycle_event: scriptName } = process.env;
if (INIT_CWD && scriptName === 'admin') process.chdir(INIT_CWD);

// A reader such as `head` may close the pipe early; a running import still completes.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});

const cli = createCli(() => readDatabaseUrl(process.env));
addDatabaseCommands(cli);
addBusinessCommands(cli);
addUserCommands(cli);
addApiKeyCommands(cli);
addImportCommands(cli);
addPaymentCommands(cli);

await cli.program.parseAsync().catch((error: unknown) => {
  console.error(`error: ${describeError(error)}`);
  process.exitCode = 1;
});
