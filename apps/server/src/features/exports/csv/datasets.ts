import type { CsvDataset, DateRange } from '@bank/contract';
import type { Transaction } from '../../../database/schema';
import type { BusinessScope } from '../../../scope';
import { streamDiscounts } from '../../discounts/listDiscounts';
import { streamInvoices } from '../../invoices/invoiceFigures';
import { listAccounts } from '../../ledger/accounts';
import { streamPayments } from '../../payments/readPayments';
import { getPaymentStatusText, type ExportLocale } from '../exportLocale';
import { generateCsv } from './generateCsv';

type DatasetGenerator = (
  transaction: Transaction,
  scope: BusinessScope,
  range: DateRange,
  locale: ExportLocale,
) => AsyncIterable<string>;

const generateInvoicesCsv: DatasetGenerator = (transaction, scope, range, locale) => {
  const { texts } = locale;
  return generateCsv(streamInvoices(transaction, scope, range), locale, [
    [texts.invoiceNumber, ({ number }) => number],
    [texts.issueDate, ({ issueDate }) => issueDate],
    [texts.dueDate, ({ dueDate }) => dueDate],
    [texts.status, ({ withdrawal, status }) => texts.invoiceStatuses[withdrawal ?? status]],
    [texts.currency, ({ gross }) => gross.currency],
    [texts.net, ({ net }) => net],
    [texts.vat, ({ vat }) => vat],
    [texts.gross, ({ gross }) => gross],
    [texts.prepaid, ({ prepaid }) => prepaid],
    [texts.rounding, ({ rounding }) => rounding],
    [texts.payable, ({ payableAmount }) => payableAmount],
    [texts.paid, ({ paidParts }) => paidParts.cash],
    [texts.earlyPaymentDiscount, ({ paidParts }) => paidParts.discount],
    [texts.credit, ({ paidParts }) => paidParts.credit],
    [texts.paidElsewhere, ({ paidParts }) => paidParts.elsewhere],
    [texts.outstanding, ({ outstanding }) => outstanding],
  ]);
};

const generatePaymentsCsv: DatasetGenerator = async function* (transaction, { businessId }, range, locale) {
  const { texts, decimalSeparator } = locale;
  const ibansById = new Map((await listAccounts(transaction, businessId)).map(({ id, iban }) => [id, iban]));
  yield* generateCsv(streamPayments(transaction, businessId, range), locale, [
    [texts.executionDate, ({ executionDate }) => executionDate],
    [texts.status, (payment) => getPaymentStatusText(payment, texts)],
    [texts.type, ({ type }) => texts.paymentTypes[type]],
    [texts.recipient, ({ destination }) => destination.name],
    [texts.recipientAccount, ({ destination }) => destination.iban ?? destination.accountNumber],
    [texts.reference, ({ reference }) => reference],
    [texts.amount, ({ amount }) => amount],
    [texts.earlyPaymentDiscount, ({ discount }) => discount],
    [texts.currency, ({ amount }) => amount.currency],
    [texts.sourceAccount, ({ sourceAccountId }) => ibansById.get(sourceAccountId)],
    // The next three columns hold booked figures only, so that they agree with the statement.
    [texts.rate, ({ status, fxRate }) => (status === 'executed' ? fxRate?.replace('.', decimalSeparator) : null)],
    [texts.fee, ({ status, fee }) => (status === 'executed' ? fee : null)],
    [texts.debit, ({ status, debit }) => (status === 'executed' ? debit : null)],
    [texts.accountCurrency, ({ fee }) => fee.currency],
    [texts.createdBy, ({ createdBy }) => createdBy.displayName],
    [texts.approvedBy, ({ approvedBy }) => approvedBy?.displayName],
    [texts.paymentId, ({ id }) => id],
  ]);
};

const generateDiscountsCsv: DatasetGenerator = (transaction, { businessId }, range, locale) => {
  const { texts } = locale;
  return generateCsv(streamDiscounts(transaction, businessId, range), locale, [
    [texts.date, ({ earnedAt }) => earnedAt],
    [texts.type, ({ type }) => texts.discountTypes[type]],
    [texts.invoiceNumber, ({ invoiceId, description }) => (invoiceId === null ? null : description)],
    [texts.description, ({ invoiceId, description }) => (invoiceId === null ? description : null)],
    [texts.amount, ({ amount }) => amount],
    [texts.currency, ({ amount }) => amount.currency],
  ]);
};

export const datasetGenerators: Record<CsvDataset, DatasetGenerator> = {
  invoices: generateInvoicesCsv,
  payments: generatePaymentsCsv,
  discounts: generateDiscountsCsv,
};
