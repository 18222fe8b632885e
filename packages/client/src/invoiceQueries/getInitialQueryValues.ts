import type { InvoiceDetail } from '@bank/contract';
import type { QueryReason } from '@bank/domain';
import type { Presentation } from '../presentation';

export interface QueryValues {
  reason: QueryReason | null;
  /** Null queries the whole invoice. */
  lineIndex: number | null;
  message: string;
}

/** A line whose price rose starts as a complete price query. */
export function getInitialQueryValues(
  { t, format }: Presentation,
  invoice: InvoiceDetail,
  lineIndex: number | null,
): QueryValues {
  const line = lineIndex === null ? undefined : invoice.lines[lineIndex];
  if (!line?.priceIncrease || line.unitPrice === null) {
    return { reason: null, lineIndex: line ? lineIndex : null, message: '' };
  }
  const { currency } = line.total;
  const message = t('queries.form.priceIncreaseMessage', {
    price: format.formatUnitPrice(line.unitPrice, currency),
    previousPrice: format.formatUnitPrice(line.priceIncrease.previousUnitPrice, currency),
    percent: format.formatPercent(line.priceIncrease.percent),
    number: line.priceIncrease.invoiceNumber,
  });
  return { reason: 'price', lineIndex, message };
}
