import { BASE_CURRENCY, findConversion, getTransferType, MAX_REFERENCE_LENGTH, toSepaText } from '@bank/domain';
import { useState } from 'react';
import * as v from 'valibot';
import { useRetainedValues } from '../forms';
import { useErrorMessage } from '../i18n';
import { usePayees } from '../payees';
import { compactItems, usePresentation, type DetailItem } from '../presentation';
import { usePricing } from '../pricing';
import { useCreateId } from '../session';
import { describeConversion, describeQuote } from './describeTerms';
import type { Order, OrderTemplate } from './order';
import { previewTransfer, type TransferField } from './previewTransfer';
import { createOrderValues, ORDER_FORM_STORAGE_KEY, orderValueEntries, useOrderFields } from './useOrderFields';

const valuesSchema = v.object({
  ...orderValueEntries,
  payeeId: v.nullable(v.string()),
  /** A payee that the user is adding. It replaces `payeeId` as soon as it exists. */
  newPayeeId: v.nullable(v.string()),
  amountText: v.string(),
  /** Null follows the payee. */
  currency: v.nullable(v.string()),
  reference: v.string(),
});

interface TransferOptions {
  payeeId?: string;
  template?: OrderTemplate | null;
}

export type TransferForm = ReturnType<typeof useTransferForm>;

/** The options are read once, when the form mounts. */
export function useTransferForm({ payeeId, template = null }: TransferOptions) {
  const presentation = usePresentation();
  const { t, format, today } = presentation;
  const pricing = usePricing();
  const createId = useCreateId();
  const getErrorMessage = useErrorMessage();
  const [isValidated, setIsValidated] = useState(false);
  const transfer = template?.instruction.kind === 'transfer' ? template.instruction : null;
  const initialAmountText = transfer ? format.formatAmountInput(transfer.amount) : '';
  const initialReference = transfer?.reference ?? '';
  const [values, updateValues] = useRetainedValues({
    storageKey: ORDER_FORM_STORAGE_KEY,
    formId: `transfer/${template?.paymentId ?? payeeId ?? ''}`,
    schema: valuesSchema,
    createValues: () => ({
      ...createOrderValues(template, createId),
      payeeId: transfer?.payeeId ?? payeeId ?? null,
      newPayeeId: null,
      amountText: initialAmountText,
      currency: transfer?.amount.currency ?? null,
      reference: initialReference,
    }),
  });

  const query = usePayees();
  const payees = query.data ?? [];
  const payee =
    payees.find(({ id }) => id === values.newPayeeId) ?? payees.find(({ id }) => id === values.payeeId) ?? null;
  const chosenCurrency = values.currency ?? payee?.currency;
  const fields = useOrderFields(values, updateValues, chosenCurrency);
  const sourceCurrency = fields.sourceAccount?.currency ?? BASE_CURRENCY;
  const currency = chosenCurrency ?? sourceCurrency;
  const conversion = findConversion(sourceCurrency, currency, pricing.rates, today);
  const { fieldErrorCodes, ...preview } = previewTransfer({
    ...values,
    ...fields,
    payee,
    currency,
    pricing,
    today,
    locale: format.locale,
  });

  function getFieldError(field: TransferField): string | null {
    const errorCode = fieldErrorCodes[field];
    const isEmpty = errorCode === 'FIELD_REQUIRED' || errorCode === 'AMOUNT_REQUIRED';
    return errorCode && (isValidated || !isEmpty) ? getErrorMessage(errorCode) : null;
  }

  /** Reveals the errors of empty fields, and returns the order if it can be reviewed. */
  function validateForm(): Order | null {
    setIsValidated(true);
    return preview.errorCode ? null : preview.order;
  }

  /** Returns the id under which to save a new payee so that this form selects it. */
  function reservePayeeId(): string {
    const newPayeeId = createId();
    updateValues({ payeeId: payee?.id ?? null, newPayeeId });
    return newPayeeId;
  }

  return {
    ...fields,
    ...preview,
    query,
    payees,
    payee,
    currency,
    sourceCurrency,
    amountText: values.amountText,
    reference: values.reference,
    referenceCounter: `${toSepaText(values.reference).length}/${MAX_REFERENCE_LENGTH}`,
    hasTypedInput: values.amountText !== initialAmountText || values.reference !== initialReference,
    isRateUnavailable: (currency !== sourceCurrency && !conversion) || preview.errorCode === 'RATE_UNAVAILABLE',
    summaryItems: compactItems<DetailItem>([
      payee && { label: t('payments.fields.type'), value: t(`payments.types.${getTransferType(payee, currency)}`) },
      // The first item of a quote repeats the amount field.
      ...(preview.quote
        ? describeQuote(presentation, preview.quote).slice(1)
        : [conversion && describeConversion(presentation, conversion, sourceCurrency, currency)]),
    ]),

    getFieldError,
    validateForm,
    reservePayeeId,
    setPayeeId: (payeeId: string) => updateValues({ payeeId, newPayeeId: null }),
    setAmountText: (amountText: string) => updateValues({ amountText }),
    setCurrency: (currency: string) => updateValues({ currency }),
    /** Clears the amount, because the same digits are another sum in another currency. */
    sendInSourceCurrency: () => updateValues({ currency: sourceCurrency, amountText: '' }),
    setReference: (reference: string) => updateValues({ reference }),
  };
}
