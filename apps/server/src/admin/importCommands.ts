import type { Command } from 'commander';
import { loadEcbRates } from '../features/exchangeRates/loadEcbRates';
import { toRateRecord } from '../features/exchangeRates/parseEcbRates';
import type { Cli } from './cli';
import { createBusinessOption } from './options';
import { formatValue } from './output';

const DRY_RUN_HELP = 'read and print only; needs no database';

/** Returns a function that prints one line per file, and the totals after the last. */
function createFileReporter({ isJsonOutput }: Cli, fileCount: number) {
  const countsByStatus = new Map<string, number>();
  let reportedCount = 0;
  return (record: object, status: string, summary: string) => {
    countsByStatus.set(status, (countsByStatus.get(status) ?? 0) + 1);
    reportedCount++;
    console.log(
      isJsonOutput() ? JSON.stringify(record) : `[${reportedCount}/${fileCount}] ${status} ${formatValue(summary)}`,
    );
    if (status === 'rejected') process.exitCode = 1;
    if (reportedCount === fileCount && !isJsonOutput())
      console.log(Array.from(countsByStatus, ([name, count]) => `${count} ${name}`).join(', '));
  };
}

async function printInvoiceFiles(cli: Cli, filePaths: string[]): Promise<void> {
  const { readStatedValues } = await import('./invoiceFiles');
  const reportFile = createFileReporter(cli, filePaths.length);
  for (const filePath of filePaths) {
    const record = await readStatedValues(filePath);
    if ('error' in record) reportFile(record, 'rejected', `${filePath}: ${record.error}`);
    else reportFile(record, 'read', `${filePath}: ${record.number}, payable ${record.payable} ${record.currency}`);
  }
}

function storeInvoiceFiles(cli: Cli, business: string, filePaths: string[]): Promise<void> {
  const reportFile = createFileReporter(cli, filePaths.length);
  return cli.runWithDatabase(async (useCases, dependencies) => {
    const { importInvoiceFiles } = await import('./importInvoiceFiles');
    const scope = await useCases.resolveBusinessScope(dependencies, business);
    for await (const result of importInvoiceFiles(dependencies, scope, filePaths))
      reportFile(result, result.status, result.error ?? result.filePath);
  });
}

export function addImportCommands(cli: Cli): void {
  cli.program.commandsGroup('Imports:');

  cli.program
    .command('import-invoices')
    .description('import UBL, CII and Factur-X documents')
    .argument('<path...>', 'files, or directories to search for .xml and .pdf files')
    .addOption(createBusinessOption())
    .option('--dry-run', DRY_RUN_HELP)
    .action(async (paths: string[], { business, dryRun }: { business?: string; dryRun?: true }, command: Command) => {
      if (!dryRun && business === undefined) command.error('error: pass --business, or --dry-run');
      const { listInvoiceFiles } = await import('./invoiceFiles');
      const filePaths = await listInvoiceFiles(paths);
      await (dryRun || business === undefined
        ? printInvoiceFiles(cli, filePaths)
        : storeInvoiceFiles(cli, business, filePaths));
    });

  cli.program
    .command('import-rates')
    .description('import the newest ECB reference rates')
    .argument('<source>', 'file or HTTPS URL; XML or CSV, daily or history')
    .option('--dry-run', DRY_RUN_HELP)
    .action(async (source: string, { dryRun }: { dryRun?: true }) => {
      const rates = await loadEcbRates(source);
      if (dryRun) {
        cli.printRecords(rates.map((rate) => ({ ...toRateRecord(rate) })));
        return;
      }
      await cli.runWithDatabase(async (useCases, dependencies) => {
        const storedCount = await useCases.importRates(dependencies, rates);
        cli.printRecord({ date: rates[0]?.date, storedCount, olderThanStoredCount: rates.length - storedCount });
      });
    });
}
