import type { InvoiceLine } from '@bank/contract';
import { compareDecimals } from '@bank/domain';
import { compactItems, type Presentation } from '../presentation';

/** E-invoices state units as UN/ECE Recommendation 20 codes. A count of pieces needs no symbol. */
const unitSymbols = new Map(
  Object.entries({
    C62: '',
    EA: '',
    H87: '',
    NAR: '',
    XPP: '',
    GRM: 'g',
    KGM: 'kg',
    TNE: 't',
    MMT: 'mm',
    CMT: 'cm',
    MTR: 'm',
    KMT: 'km',
    MTK: 'm²',
    MTQ: 'm³',
    LTR: 'l',
    MIN: 'min',
    HUR: 'h',
    DAY: 'd',
    KWH: 'kWh',
  }),
);

export function describeInvoiceLine({ t, format }: Presentation, line: InvoiceLine) {
  const { currency } = line.total;
  const unit = line.unit && (unitSymbols.get(line.unit) ?? line.unit);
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
