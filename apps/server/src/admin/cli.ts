import { Command } from 'commander';
import type { CoreDependencies } from '../dependencies';
import { formatRecord, formatTable, type OutputRecord } from './output';

const USAGE_EXIT_CODE = 2;

const HELP_FOOTER = `
Commands connect to DATABASE_URL. Exit status: 0 success, 1 failure, 2 wrong usage.
Show the options of a command with: npm run admin -- help COMMAND`;

export type UseCases = typeof import('./useCases');

export interface Cli {
  program: Command;
  getDatabaseUrl: () => string;
  isJsonOutput: () => boolean;
  runWithDatabase: (runAction: (useCases: UseCases, dependencies: CoreDependencies) => Promise<void>) => Promise<void>;
  printRecord: (record: OutputRecord) => void;
  printRecords: (records: OutputRecord[]) => void;
}

export function createCli(getDatabaseUrl: () => string): Cli {
  const program = new Command('npm run admin --')
    .description('Operator commands of Corporate Bank Account')
    .option('--json', 'print JSON Lines')
    .configureHelp({
      showGlobalOptions: true,
      subcommandTerm: (command) => command.name(),
      optionTerm: ({ flags, mandatory }) => (mandatory ? flags : `[${flags}]`),
    })
    .addHelpText('after', HELP_FOOTER)
    .showHelpAfterError('(add --help for usage)')
    .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : USAGE_EXIT_CODE));

  function isJsonOutput(): boolean {
    return program.opts().json === true;
  }

  return {
    program,
    getDatabaseUrl,
    isJsonOutput,
    async runWithDatabase(runAction) {
      const databaseUrl = getDatabaseUrl();
      const useCases = await import('./useCases');
      await useCases.runWithDependencies(databaseUrl, (dependencies) => runAction(useCases, dependencies));
    },
    printRecord(record) {
      console.log(isJsonOutput() ? JSON.stringify(record) : formatRecord(record));
    },
    printRecords(records) {
      if (isJsonOutput()) for (const record of records) console.log(JSON.stringify(record));
      else console.log(formatTable(records));
    },
  };
}
