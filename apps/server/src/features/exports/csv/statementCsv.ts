import type { Money } from '@bank/domain';
import type { StatementEntry } from '../../ledger/statement';
import type { ExportLocale } from '../exportLocale';
import type { Statement } from '../statement';
import type { ExportTexts } from '../texts/en';
import { generateCsv } from './generateCsv';

interface StatementRow {
  date: string;
  type: string;
  balance: Money;
  /** Absent in the two balance rows, so that the amount column adds up to their difference. */
  entry?: StatementEntry;
}

async function* generateRows(statement: Statement, texts: ExportTexts): AsyncGenerator<StatementRow> {
  yield { date: statement.from, type: texts.openingBalance, balance: statement.opening };
  for await (const entry of statement.entries) {
    yield { date: entry.bookingDate, type: texts.transactionKinds[entry.kind], balance: entry.balance, entry };
  }
  yield { date: statement.to, type: texts.closingBalance, balance: statement.closing };
}

export function generateStatementCsv(statement: Statement, locale: ExportLocale): AsyncIterable<string> {
  const { texts } = locale;
  return generateCsv(generateRows(statement, texts), locale, [
    [texts.date, ({ date }) => date],
    [texts.type, ({ type }) => type],
    [texts.counterparty, ({ entry }) => entry?.counterparty],
    ['IBAN', ({ entry }) => entry?.counterpartyIban],
    [texts.reference, ({ entry }) => entry?.reference],
    [texts.amount, ({ entry }) => entry?.amount],
    [texts.balance, ({ balance }) => balance],
    [texts.currency, ({ balance }) => balance.currency],
    [texts.transactionId, ({ entry }) => entry?.id],
    [texts.paymentId, ({ entry }) => entry?.paymentId],
  ]);
}
