import type { InvoiceDetail } from '@bank/contract';
import {
  calculateTierDiscount,
  compareDecimals,
  getUnitSymbol,
  negateMoney,
  subtractMoney,
  sumMoney,
  type Money,
} from '@bank/domain';
import type { Business } from '../../businesses/businesses';
import type { ExportLocale } from '../exportLocale';
import {
  createText,
  drawColumns,
  drawKeyFigures,
  drawSection,
  drawTitle,
  drawTotals,
  type LabelledValue,
} from './blocks';
import { describeBusiness, describeDestination } from './parties';
import { PdfWriter } from './pdfWriter';
import { drawTable } from './table';
import { STYLES } from './theme';

function drawLines(writer: PdfWriter, invoice: InvoiceDetail, locale: ExportLocale): AsyncGenerator<Buffer> {
  const { texts, formatDecimal, formatMoney } = locale;
  const formatPrice = locale.createPriceFormat(invoice.gross.currency);
  const columns = [
    { header: '#', width: 6 * String(invoice.lines.length).length },
    { header: texts.description },
    { header: texts.quantity, width: 70, isFigure: true },
    { header: texts.unitPrice, width: 84, isFigure: true },
    { header: texts.amount, width: 90, isFigure: true },
  ];
  return drawTable(writer, columns, invoice.lines.entries(), ([index, line]) => {
    const { baseQuantity, lineDiscount, unitPrice } = line;
    const discountText = lineDiscount.minorUnits !== 0 && `${texts.discountTypes.line} ${formatMoney(lineDiscount)}`;
    const hasBaseQuantity = unitPrice !== null && compareDecimals(baseQuantity, '1') !== 0;
    return [
      [createText(String(index + 1), STYLES.caption)],
      [createText(line.description), createText([line.sku, discountText].filter(Boolean).join(' · '), STYLES.caption)],
      [createText(`${formatDecimal(line.qty)} ${getUnitSymbol(line.unit ?? '')}`)],
      [
        createText(unitPrice && formatPrice(unitPrice)),
        createText(hasBaseQuantity ? texts.formatBaseQuantity(formatDecimal(baseQuantity)) : null, STYLES.caption),
      ],
      [createText(formatMoney(line.total))],
    ];
  });
}

function listTotalSteps(invoice: InvoiceDetail, { texts, formatMoney }: ExportLocale): LabelledValue[] {
  const { lines, net, prepaid, rounding } = invoice;
  const lineTotal = sumMoney(
    lines.map(({ total }) => total),
    net.currency,
  );
  const steps: [string, Money][] = [];
  if (lines.length > 0 && lineTotal.minorUnits !== net.minorUnits) {
    steps.push([texts.lineTotal, lineTotal], [texts.allowancesAndCharges, subtractMoney(net, lineTotal)]);
  }
  steps.push([texts.net, net], [texts.vat, invoice.vat], [texts.gross, invoice.gross]);
  if (prepaid.minorUnits !== 0) steps.push([texts.prepaid, negateMoney(prepaid)]);
  if (rounding.minorUnits !== 0) steps.push([texts.rounding, rounding]);
  return steps.map(([label, amount]) => [label, formatMoney(amount)]);
}

function describePaymentTerms(
  invoice: InvoiceDetail,
  { texts, formatDate, formatMoney, formatPercent }: ExportLocale,
): string {
  return [
    ...invoice.discountTiers.map((tier) =>
      texts.formatTier(formatPercent(tier.percent), formatMoney(calculateTierDiscount(tier)), formatDate(tier.until)),
    ),
    invoice.collectionMethod && texts.collectionNotices[invoice.collectionMethod],
    invoice.paymentTermsText,
  ].join('\n');
}

export async function* generateInvoicePdf(
  invoice: InvoiceDetail,
  business: Business,
  locale: ExportLocale,
): AsyncGenerator<Buffer> {
  const { texts, formatDate, formatMoney } = locale;
  const { supplier, supersededBy, supersedes } = invoice;
  const payable: LabelledValue = [texts.payable, formatMoney(invoice.payableAmount)];
  const title = `${texts.invoice} ${invoice.number}`;
  const writer = new PdfWriter(locale, title, `${texts.invoiceCopy} · ${title}`);

  drawTitle(writer, texts.invoice, invoice.number);
  if (supersededBy) drawSection(writer, texts.status, texts.formatSupersededBy(supersededBy.number), STYLES.danger);
  else if (invoice.withdrawal === 'voided') drawSection(writer, texts.status, texts.voidedNotice, STYLES.danger);
  else if (supersedes) drawSection(writer, texts.status, texts.formatSupersedes(supersedes.number));
  drawColumns(writer, [
    ...(supplier ? [describeDestination(texts.supplier, supplier)] : []),
    describeBusiness(texts.customer, business),
  ]);
  drawKeyFigures(writer, [
    [texts.issueDate, formatDate(invoice.issueDate)],
    [invoice.isDueDateAssumed ? texts.assumedDueDate : texts.dueDate, formatDate(invoice.dueDate)],
    payable,
  ]);
  if (invoice.lines.length > 0) yield* drawLines(writer, invoice, locale);
  drawTotals(writer, listTotalSteps(invoice, locale), payable);
  drawSection(writer, texts.paymentTerms, describePaymentTerms(invoice, locale));
  yield* writer.finishDocument();
}
