import type { PaymentDetail } from '@bank/contract';
import { addMoney, negateMoney } from '@bank/domain';
import type { Business } from '../../businesses/businesses';
import { getPaymentStatusText, type ExportLocale } from '../exportLocale';
import { createText, drawColumns, drawKeyFigures, drawSection, drawTitle, drawTotals } from './blocks';
import { describeBusiness, describeDestination } from './parties';
import { PdfWriter } from './pdfWriter';
import { drawTable } from './table';

async function* drawAllocations(
  writer: PdfWriter,
  payment: PaymentDetail,
  { texts, formatMoney }: ExportLocale,
): AsyncGenerator<Buffer> {
  const columns = [
    { header: texts.invoiceNumber },
    { header: texts.settled, width: 100, isFigure: true },
    { header: texts.earlyPaymentDiscount, width: 100, isFigure: true },
    { header: texts.paid, width: 100, isFigure: true },
  ];
  yield* drawTable(writer, columns, payment.allocations, ({ invoiceNumber, amount, discount }) => [
    [createText(invoiceNumber)],
    [createText(formatMoney(addMoney(amount, discount)))],
    discount.minorUnits === 0 ? [] : [createText(formatMoney(negateMoney(discount)))],
    [createText(formatMoney(amount))],
  ]);
  drawTotals(
    writer,
    [
      [texts.settled, formatMoney(addMoney(payment.amount, payment.discount))],
      [texts.earlyPaymentDiscount, formatMoney(negateMoney(payment.discount))],
    ],
    [texts.paid, formatMoney(payment.amount)],
  );
}

/** The advice is meant for the recipient, so it omits the payer's fee, rate and approvals. */
export async function* generateRemittancePdf(
  payment: PaymentDetail,
  business: Business,
  locale: ExportLocale,
): AsyncGenerator<Buffer> {
  const { texts, formatDate, formatMoney } = locale;
  const writer = new PdfWriter(
    locale,
    texts.remittanceAdvice,
    `${texts.remittanceAdvice} · ${texts.paymentId} ${payment.id}`,
  );
  drawTitle(writer, texts.remittanceAdvice, '');
  drawColumns(writer, [
    describeBusiness(texts.payer, business),
    describeDestination(texts.recipient, payment.destination),
  ]);
  drawKeyFigures(writer, [
    [texts.executionDate, formatDate(payment.executionDate)],
    [texts.status, getPaymentStatusText(payment, texts)],
    [texts.amount, formatMoney(payment.amount)],
  ]);
  drawSection(writer, texts.reference, payment.reference);
  if (payment.allocations.length > 0) yield* drawAllocations(writer, payment, locale);
  yield* writer.finishDocument();
}
