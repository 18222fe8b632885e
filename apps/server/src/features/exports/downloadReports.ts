import type { CsvDataset, DateRange, StatementFormat } from '@bank/contract';
import { getLaterDate } from '@bank/domain';
import type { Dependencies } from '../../dependencies';
import type { BusinessScope } from '../../scope';
import { getAccount } from '../ledger/accounts';
import { generateCamt053 } from './camt053';
import { datasetGenerators } from './csv/datasets';
import { generateStatementCsv } from './csv/statementCsv';
import { createDownload } from './download';
import type { ExportLocale } from './exportLocale';
import { generateStatementPdf } from './pdf/statementPdf';
import { loadStatement } from './statement';
import { streamSnapshot } from './streamSnapshot';

const statementFormats = {
  pdf: { extension: 'pdf', generateChunks: generateStatementPdf },
  csv: { extension: 'csv', generateChunks: generateStatementCsv },
  camt053: { extension: 'xml', generateChunks: generateCamt053 },
} as const;

export async function downloadStatement(
  dependencies: Dependencies,
  scope: BusinessScope,
  input: DateRange & { accountId: string; format: StatementFormat },
  locale: ExportLocale,
) {
  const account = await getAccount(dependencies.database, scope.businessId, input.accountId);
  const { extension, generateChunks } = statementFormats[input.format];
  const { from } = input;
  // A statement of the current month ends today, because later balances are not known.
  const to = input.to > scope.today ? getLaterDate(from, scope.today) : input.to;
  const body = await streamSnapshot(dependencies, scope.businessId, async function* (transaction) {
    yield* generateChunks(await loadStatement(transaction, scope, account, { from, to }), locale);
  });
  return createDownload([locale.texts.statement, account.currency, account.iban.slice(-4), from, to], extension, body);
}

export async function downloadCsv(
  dependencies: Dependencies,
  scope: BusinessScope,
  { dataset, from, to }: DateRange & { dataset: CsvDataset },
  locale: ExportLocale,
) {
  const body = await streamSnapshot(dependencies, scope.businessId, (transaction) =>
    datasetGenerators[dataset](transaction, scope, { from, to }, locale),
  );
  return createDownload([locale.texts[dataset], from, to], 'csv', body);
}
