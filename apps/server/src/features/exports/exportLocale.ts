import { LOCALES, type Language, type PaymentSummary } from '@bank/contract';
import { formatMoney, getCurrencyDigits, getDecimalSeparator, toCalendarDate, type Money } from '@bank/domain';
import { de } from './texts/de';
import { en, type ExportTexts } from './texts/en';
import { fr } from './texts/fr';

const TEXTS: Record<Language, ExportTexts> = { en, de, fr };
const ALL_DECIMALS = { maximumFractionDigits: 15 };

/** On Node, Intl formats a decimal string without converting it to a double. */
function createDecimalFormat(locale: string, options: Intl.NumberFormatOptions = {}): (decimal: string) => string {
  const format = new Intl.NumberFormat(locale, { ...options, ...ALL_DECIMALS });
  return (decimal) => format.format(decimal as `${number}`);
}

export function createExportLocale(language: Language) {
  const locale = LOCALES[language];
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' });
  return {
    language,
    texts: TEXTS[language],
    decimalSeparator: getDecimalSeparator(locale),
    formatDate: (date: string) => dateFormat.format(toCalendarDate(date).toMillis()),
    formatMoney: (amount: Money) => formatMoney(amount, locale),
    formatDecimal: createDecimalFormat(locale),
    formatPercent: createDecimalFormat(locale, { style: 'unit', unit: 'percent' }),
    createPriceFormat: (currency: string) =>
      createDecimalFormat(locale, { style: 'currency', currency, minimumFractionDigits: getCurrencyDigits(currency) }),
  };
}

export type ExportLocale = ReturnType<typeof createExportLocale>;

export function getPaymentStatusText(
  { status, isScheduled, failure }: Pick<PaymentSummary, 'status' | 'isScheduled' | 'failure'>,
  { paymentStatuses }: ExportTexts,
): string {
  if (failure?.isReturned) return paymentStatuses.returned;
  return status === 'submitted' && isScheduled ? paymentStatuses.scheduled : paymentStatuses[status];
}
