import type { InvoiceDetail } from '@bank/contract';
import { QUERY_REASONS } from '@bank/domain';
import * as v from 'valibot';
import type { Presentation } from '../presentation';

export const queryValuesSchema = v.object({
  reason: v.nullable(v.picklist(QUERY_REASONS)),
  /** Null queries the whole invoice. */
  lineIndex: v.nullable(v.number()),
  message: v.string(),
});
type QueryValues = v.InferOutput<typeof queryValuesSchema>;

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
