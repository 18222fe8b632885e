import { describeDatabaseUrl } from '../database/databaseUrl';
import type { Cli } from './cli';

export function addDatabaseCommands({
  program,
  getDatabaseUrl,
  runWithDatabase,
  printRecord,
  printRecords,
}: Cli): void {
  program.commandsGroup('Database:');

  program
    .command('migrate')
    .description('create or update the schema')
    .action(async () => {
      const databaseUrl = getDatabaseUrl();
      const { migrateDatabase } = await import('../database/migrate');
      const appliedMigrations = await migrateDatabase(databaseUrl).catch((cause: unknown) => {
        throw new Error(`cannot migrate ${describeDatabaseUrl(databaseUrl)} (set by DATABASE_URL)`, { cause });
      });
      printRecord({ schema: 'up to date', appliedMigrations });
    });

  program
    .command('verify-ledger')
    .description('check balances, holds, payments, invoices and discounts against each other')
    .action(() =>
      runWithDatabase(async (useCases, { database }) => {
        const problems = [...(await useCases.verifyLedger(database)), ...(await useCases.verifyPayments(database))];
        if (problems.length > 0) {
          printRecords(problems.map((problem) => ({ problem })));
          throw new Error('the ledger is inconsistent');
        }
        printRecord({ ledger: 'consistent' });
      }),
    );
}
