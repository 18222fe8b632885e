import type { InvoiceLine } from '@bank/contract';
import { compareDecimals, getUnitSymbol } from '@bank/domain';
import { compactItems, type Presentation } from '../presentation';

export function describeInvoiceLine({ t, format }: Presentation, line: InvoiceLine) {
  const { currency } = line.total;
  const unit = line.unit && getUnitSymbol(line.unit);
  const price = line.unitPrice && format.formatUnitPrice(line.unitPrice, currency);
  const hasBaseQuantity = compareDecimals(line.baseQuantity, '1') !== 0;
  return {
    quantity: compactItems([format.formatDecimal(line.qty), unit]).join(' '),
    unitPrice:
      price && hasBaseQuantity
        ? t('invoices.lines.pricePer', { price, quantity: format.formatDecimal(line.baseQuantity) })
        : price,
    discount:
      line.lineDiscount.minorUnits > 0
        ? t('invoices.lines.discount', { amount: format.formatMoney(line.lineDiscount) })
        : null,
    priceIncrease:
      line.priceIncrease &&
      t('invoices.lines.priceIncrease', {
        percent: format.formatPercent(line.priceIncrease.percent),
        previousPrice: format.formatUnitPrice(line.priceIncrease.previousUnitPrice, currency),
        number: line.priceIncrease.invoiceNumber,
      }),
  };
}
