import { findSupplierAccount, isApprovalRequired } from '@bank/domain';
import { useCallback } from 'react';
import * as v from 'valibot';
import type { TonedLabel } from '../design';
import { useRetainedValues } from '../forms';
import { useInvoiceOverview } from '../invoices';
import { compactItems, usePresentation, type DetailItem, type NoticeContent } from '../presentation';
import { usePricing } from '../pricing';
import { useCreateId, useProfile } from '../session';
import { describeLostDiscount } from './describeReview';
import { describeDestination, describeQuote } from './describeTerms';
import type { OrderTemplate } from './order';
import { previewInvoicePayment } from './previewInvoicePayment';
import { createOrderValues, ORDER_FORM_STORAGE_KEY, orderValueEntries, useOrderFields } from './useOrderFields';
import { useSelectedInvoices } from './useSelectedInvoices';

const valuesSchema = v.object({
  ...orderValueEntries,
  invoiceIds: v.array(v.string()),
  removedIds: v.array(v.string()),
  amountTexts: v.record(v.string(), v.nullable(v.string())),
});

interface PayInvoicesOptions {
  invoiceIds?: readonly string[];
  template?: OrderTemplate | null;
}

export type PayInvoicesForm = ReturnType<typeof usePayInvoicesForm>;

/** The options are read once, when the form mounts. */
export function usePayInvoicesForm({ invoiceIds = [], template = null }: PayInvoicesOptions) {
  const presentation = usePresentation();
  const { t, format, today } = presentation;
  const { user } = useProfile();
  const pricing = usePricing();
  const createId = useCreateId();
  const [values, updateValues] = useRetainedValues({
    storageKey: ORDER_FORM_STORAGE_KEY,
    formId: `invoices/${template?.paymentId ?? invoiceIds.join()}`,
    schema: valuesSchema,
    createValues() {
      const items = template && template.instruction.kind !== 'transfer' ? template.instruction.items : [];
      return {
        ...createOrderValues(template, createId),
        invoiceIds: [...new Set([...items.map(({ invoiceId }) => invoiceId), ...invoiceIds])],
        removedIds: [],
        amountTexts: Object.fromEntries(
          items.map(({ invoiceId, amount }) => [invoiceId, amount && format.formatAmountInput(amount)]),
        ),
      };
    },
  });

  /** Null pays the invoice in full. */
  const setAmountText = useCallback(
    (invoiceId: string, amountText: string | null) =>
      updateValues(({ amountTexts }) => ({ amountTexts: { ...amountTexts, [invoiceId]: amountText } })),
    [updateValues],
  );
  const removeInvoice = useCallback(
    (invoiceId: string) => updateValues(({ removedIds }) => ({ removedIds: [...removedIds, invoiceId] })),
    [updateValues],
  );

  const query = useSelectedInvoices(values.invoiceIds);
  const invoices = values.invoiceIds
    .filter((invoiceId) => !values.removedIds.includes(invoiceId))
    .flatMap((invoiceId) => query.data?.find(({ id }) => id === invoiceId) ?? []);
  const currency = invoices[0]?.outstanding.currency;
  const fields = useOrderFields(values, updateValues, currency);
  const supplierAccounts = useInvoiceOverview().data?.supplierAccounts;
  const supplier =
    supplierAccounts && currency ? (findSupplierAccount(supplierAccounts, currency)?.destination ?? null) : undefined;

  const { lostDiscount, total, discount, ...preview } = previewInvoicePayment({
    ...values,
    ...fields,
    invoices,
    supplier,
    pricing,
    today,
    locale: format.locale,
  });
  const { quote } = preview;
  const reference = quote?.payments[0]?.reference;
  const saving: TonedLabel | null = discount?.minorUnits
    ? { label: t('runs.saves', { amount: format.formatMoney(discount) }), tone: 'positive' }
    : null;
  return {
    ...fields,
    ...preview,
    query,
    headline: total && supplier && { total, recipientName: supplier.name, status: saving },
    conversionHint:
      quote?.conversion &&
      t('payments.payInvoices.conversionHint', {
        debit: format.formatMoney(quote.totalDebit),
        fee: format.formatMoney(quote.fee),
      }),
    /** The invoice to which unused credit is offered. */
    creditInvoice: preview.lines.find(({ blockCode }) => !blockCode)?.invoice,
    hasTypedInput: preview.lines.some(({ amountText }) => amountText),
    notices: compactItems<NoticeContent>([
      lostDiscount && describeLostDiscount(presentation, lostDiscount),
      total &&
        isApprovalRequired(user, total, pricing.rates) && {
          tone: 'neutral',
          title: t('payments.review.approvalTitle'),
          message: t('payments.review.approvalByAnyone'),
        },
    ]),
    termItems: compactItems<DetailItem>([
      supplier && describeDestination(presentation, supplier),
      reference !== undefined && { label: t('payments.fields.reference'), value: reference },
    ]),
    chargeItems: quote ? describeQuote(presentation, quote) : [],
    setAmountText,
    removeInvoice,
  };
}
