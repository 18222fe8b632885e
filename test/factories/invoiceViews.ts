import { createFormatter } from '@bank/client/format';
import { createI18n, importTranslations } from '@bank/client/i18n';
import { createEuros } from './money';

export { createEuros };

/** A Tuesday. */
export const TODAY = '2025-11-11';

export async function createPresentation(language = 'en') {
  const t = await createI18n(importTranslations).changeLanguage(language);
  return { t, format: createFormatter(language), today: TODAY };
}

export function createTier(percent, until, baseMinorUnits = 100_000) {
  return { percent, until, base: createEuros(baseMinorUnits) };
}

/** An open InvoiceDetail of 1,000.00 EUR, as the API returns it. Its id is its number. */
export function createInvoiceDetail(number, overrides = {}) {
  const zero = createEuros(0);
  const gross = overrides.gross ?? createEuros(100_000);
  return {
    id: number,
    number,
    issueDate: '2025-11-01',
    dueDate: '2025-11-20',
    isDueDateAssumed: false,
    status: 'open',
    net: createEuros(84_034),
    vat: createEuros(15_966),
    gross,
    prepaid: zero,
    rounding: zero,
    payableAmount: gross,
    outstanding: gross,
    paidAmount: zero,
    paidParts: { cash: zero, discount: zero, credit: zero, elsewhere: zero },
    discountTiers: [],
    reservedByPaymentId: null,
    collectionMethod: null,
    paymentTermsText: null,
    supplier: null,
    unknownAccount: null,
    withdrawal: null,
    supersededBy: null,
    supersedes: null,
    lines: [],
    payments: [],
    credits: [],
    ...overrides,
  };
}

export function createInvoiceLine(overrides = {}) {
  return {
    sku: 'SCR-40',
    description: 'Screws',
    qty: '50',
    unit: 'H87',
    unitPrice: '2.00',
    baseQuantity: '1',
    lineDiscount: createEuros(0),
    total: createEuros(10_000),
    priceIncrease: null,
    ...overrides,
  };
}
