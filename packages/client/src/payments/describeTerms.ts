import type { Account } from '@bank/contract';
import {
  addMoney,
  maskIban,
  negateMoney,
  type Conversion,
  type Destination,
  type Money,
  type PaymentQuote,
  type PaymentTerms,
} from '@bank/domain';
import { formatDestinationAccount } from '../payees';
import { compactItems, type DetailItem, type Presentation } from '../presentation';

export function formatRate({ format }: Presentation, rate: string, sourceCurrency: string, currency: string): string {
  return `1 ${sourceCurrency} = ${format.formatDecimal(rate)} ${currency}`;
}

export function describeDestination({ t }: Presentation, destination: Destination): DetailItem {
  const { name, bic, town, country } = destination;
  const bankAndAddress = compactItems([bic, town !== null && `${town}, ${country}`]).join(' · ');
  return {
    label: t('payments.fields.recipient'),
    value: name,
    note: compactItems([formatDestinationAccount(destination), bankAndAddress]).join('\n'),
  };
}

export function describeConversion(
  presentation: Presentation,
  { rate, rateDate, isStale }: Conversion,
  sourceCurrency: string,
  currency: string,
): DetailItem {
  const { t, format } = presentation;
  return {
    label: t('payments.fields.indicativeRate'),
    value: formatRate(presentation, rate, sourceCurrency, currency),
    note: t(isStale ? 'payments.staleRateDate' : 'payments.rateDate', { date: format.formatDate(rateDate) }),
    tone: isStale ? 'warning' : undefined,
  };
}

/** Describes who is paid, from where and when. The payments of one order differ only in amount and reference. */
export function describeTerms(
  presentation: Presentation,
  payments: readonly Pick<PaymentTerms, 'destination' | 'executionDate' | 'reference' | 'type'>[],
  sourceAccount: Account | undefined,
): DetailItem[] {
  const { t, format, today } = presentation;
  const [payment] = payments;
  if (!payment) return [];
  const { destination, executionDate, reference, type } = payment;
  return compactItems<DetailItem>([
    describeDestination(presentation, destination),
    sourceAccount && {
      label: t('payments.fields.source'),
      value: sourceAccount.name,
      note: maskIban(sourceAccount.iban),
    },
    {
      label: t('payments.fields.executionDate'),
      value: executionDate === today ? t('common.today') : format.formatDate(executionDate),
    },
    type !== 'invoice' && { label: t('payments.fields.type'), value: t(`payments.types.${type}`) },
    payments.length === 1 && reference !== '' && { label: t('payments.fields.reference'), value: reference },
    payments.length > 1 && {
      label: t('payments.fields.sentAs'),
      value: t('payments.paymentCount', { count: payments.length }),
    },
  ]);
}

interface Charges {
  amount: Money;
  discount: Money;
  fee: Money;
  debit: Money;
  isDebitEstimated: boolean;
  rateItem: DetailItem | null;
}

/** Describes the calculation from the invoiced amount down to the debit. */
export function describeCharges(
  { t, format }: Presentation,
  { amount, discount, fee, debit, isDebitEstimated, rateItem }: Charges,
): DetailItem[] {
  return compactItems<DetailItem>([
    { label: t('payments.fields.amount'), value: format.formatMoney(addMoney(amount, discount)) },
    discount.minorUnits > 0 && {
      label: t('payments.fields.discount'),
      value: format.formatSignedMoney(negateMoney(discount)),
      tone: 'positive',
    },
    rateItem,
    { label: t('payments.fields.fee'), value: fee.minorUnits === 0 ? t('payments.noFee') : format.formatMoney(fee) },
    {
      label: t(isDebitEstimated ? 'payments.fields.estimatedDebit' : 'payments.fields.totalDebit'),
      value: format.formatMoney(debit),
      isTotal: true,
    },
  ]);
}

export function describeQuote(presentation: Presentation, quote: PaymentQuote): DetailItem[] {
  const { total, discount, fee, totalDebit, conversion } = quote;
  const rateItem = conversion && describeConversion(presentation, conversion, totalDebit.currency, total.currency);
  return describeCharges(presentation, {
    amount: total,
    discount,
    fee,
    debit: totalDebit,
    isDebitEstimated: total.currency !== totalDebit.currency,
    rateItem,
  });
}
