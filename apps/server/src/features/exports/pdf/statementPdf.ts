import { addMoney, createMoney, formatIban, type Money } from '@bank/domain';
import type { StatementEntry } from '../../ledger/statement';
import type { ExportLocale } from '../exportLocale';
import type { Statement } from '../statement';
import { createText, drawColumns, drawKeyFigures, drawParagraph, drawTitle, drawTotals } from './blocks';
import { describeBusiness, describeParty } from './parties';
import { PdfWriter } from './pdfWriter';
import { drawTable, type TableRow } from './table';
import { STYLES } from './theme';

function buildEntryRow(
  entry: StatementEntry,
  balance: Money,
  { texts, formatDate, formatMoney }: ExportLocale,
): TableRow {
  const { amount, counterparty, counterpartyIban } = entry;
  const kind = texts.transactionKinds[entry.kind];
  const details = [counterparty && kind, counterpartyIban && formatIban(counterpartyIban)].filter(Boolean).join(' · ');
  return [
    [createText(formatDate(entry.bookingDate))],
    [
      createText(counterparty || kind),
      createText(details, STYLES.caption),
      createText(entry.reference, STYLES.caption),
    ],
    [amount.minorUnits > 0 ? createText(`+${formatMoney(amount)}`, STYLES.positive) : createText(formatMoney(amount))],
    [createText(formatMoney(balance))],
  ];
}

async function* drawEntries(writer: PdfWriter, statement: Statement, locale: ExportLocale): AsyncGenerator<Buffer> {
  const { texts, formatMoney } = locale;
  const columns = [
    { header: texts.date, width: 68 },
    { header: texts.description },
    { header: texts.amount, width: 90, isFigure: true },
    { header: texts.balance, width: 90, isFigure: true },
  ];
  let credits = createMoney(0, statement.account.currency);
  let debits = credits;
  yield* drawTable(writer, columns, statement.entries, (entry) => {
    if (entry.amount.minorUnits > 0) credits = addMoney(credits, entry.amount);
    else debits = addMoney(debits, entry.amount);
    return buildEntryRow(entry, entry.balance, locale);
  });
  drawTotals(
    writer,
    [
      [texts.openingBalance, formatMoney(statement.opening)],
      [texts.moneyIn, formatMoney(credits)],
      [texts.moneyOut, formatMoney(debits)],
    ],
    [texts.closingBalance, formatMoney(statement.closing)],
  );
}

export async function* generateStatementPdf(statement: Statement, locale: ExportLocale): AsyncGenerator<Buffer> {
  const { texts, formatDate, formatDecimal, formatMoney } = locale;
  const { account } = statement;
  const period = `${formatDate(statement.from)} – ${formatDate(statement.to)}`;
  const writer = new PdfWriter(locale, `${texts.statement} · ${formatIban(account.iban)} · ${period}`);
  drawTitle(writer, texts.statement, period);
  drawColumns(writer, [
    describeBusiness(texts.accountHolder, statement.business),
    describeParty(texts.account, account.name, [`IBAN ${formatIban(account.iban)}`, account.currency]),
  ]);
  drawKeyFigures(writer, [
    [texts.openingBalance, formatMoney(statement.opening)],
    [texts.transactions, formatDecimal(String(statement.entryCount))],
    [texts.closingBalance, formatMoney(statement.closing)],
  ]);
  if (statement.entryCount > 0) yield* drawEntries(writer, statement, locale);
  else drawParagraph(writer, texts.noTransactions);
  yield* writer.finishDocument();
}
