import { Argument, type Command } from 'commander';
import type { Cli } from './cli';
import { createBusinessOption } from './options';

export function addApiKeyCommands({ program, runWithDatabase, printRecord, printRecords }: Cli): void {
  program.commandsGroup('API keys:');

  program
    .command('create-api-key')
    .description('create a key and print it, once')
    .addArgument(new Argument('<kind>', 'a supplier key needs --business').choices(['supplier', 'bank']))
    .addOption(createBusinessOption())
    .requiredOption('--name <name>', 'who holds the key')
    .action((kind: string, { business, name }: { business?: string; name: string }, command: Command) => {
      if (kind === 'supplier' && business === undefined) command.error('error: a supplier key needs --business');
      if (kind === 'bank' && business !== undefined)
        command.error('error: a bank key covers every business; omit --business');
      return runWithDatabase(async (useCases, dependencies) => {
        const scope = business === undefined ? null : await useCases.resolveBusinessScope(dependencies, business);
        const owner = scope
          ? ({ kind: 'supplier', businessId: scope.businessId } as const)
          : ({ kind: 'bank' } as const);
        printRecord(await useCases.createApiKey(dependencies.database, owner, name, dependencies.clock.getNow()));
      });
    });

  program
    .command('revoke-api-key <apiKeyId>')
    .description('revoke a key')
    .action((apiKeyId: string) =>
      runWithDatabase(async (useCases, { database, clock }) => {
        await useCases.revokeApiKey(database, apiKeyId, clock.getNow());
        printRecord({ revokedApiKeyId: apiKeyId });
      }),
    );

  program
    .command('list-api-keys')
    .description('list the keys of the bank and of all suppliers')
    .action(() =>
      runWithDatabase(async (useCases, { database }) => printRecords(await useCases.listApiKeys(database))),
    );
}
