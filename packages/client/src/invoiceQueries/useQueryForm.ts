import type { InvoiceDetail } from '@bank/contract';
import { MIN_QUERY_MESSAGE_LENGTH, QUERY_REASONS } from '@bank/domain';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { getErrorCode, useApi } from '../api';
import { useRetainedValues } from '../forms';
import { usePresentation } from '../presentation';
import { useToast, useWriteBlock } from '../session';
import { checkMessage } from './checkMessage';
import { getInitialQueryValues, queryValuesSchema } from './getInitialQueryValues';
import { useIdempotencyKey } from './useIdempotencyKey';
import { useReservationConflict } from './useReservationConflict';

interface QueryFormOptions {
  invoice: InvoiceDetail;
  initialLineIndex?: number | null;
  onSent: () => void;
}

export function useQueryForm({ invoice, initialLineIndex = null, onSent }: QueryFormOptions) {
  const presentation = usePresentation();
  const { t } = presentation;
  const { showSuccess, showError } = useToast();
  const { getKey } = useIdempotencyKey();
  const [initialValues] = useState(() => getInitialQueryValues(presentation, invoice, initialLineIndex));
  const [values, updateValues] = useRetainedValues({
    storageKey: 'queryForm',
    formId: invoice.id,
    schema: queryValuesSchema,
    createValues: () => initialValues,
  });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const messageCheck = checkMessage(t, values.message, MIN_QUERY_MESSAGE_LENGTH);

  const mutation = useMutation(
    useApi().invoiceQueries.createQuery.mutationOptions({
      onSuccess: () => showSuccess(t('queries.form.sent')),
      onError: (error) => {
        if (getErrorCode(error) !== 'INVOICE_RESERVED') showError(error);
      },
    }),
  );

  const sendQuery = () => {
    setIsSubmitted(true);
    const { reason } = values;
    if (reason === null || !messageCheck.isValid) return;
    mutation.mutate(
      { ...values, reason, invoiceId: invoice.id, queryId: getKey(values) },
      { onSuccess: () => onSent() },
    );
  };

  const isReserved = mutation.isError && getErrorCode(mutation.error) === 'INVOICE_RESERVED';
  const conflict = useReservationConflict(isReserved ? invoice.reservedByPaymentId : null, sendQuery);

  const lineOptions = useMemo<{ value: number | null; label: string; description?: string }[]>(
    () => [
      { value: null, label: t('queries.form.wholeInvoice') },
      ...invoice.lines.map(({ description, sku }, index) => ({
        value: index,
        label: `${index + 1}. ${description}`,
        description: sku ?? undefined,
      })),
    ],
    [t, invoice.lines],
  );

  return {
    values,
    updateValues,
    reasonOptions: QUERY_REASONS.map((value) => ({ value, label: t(`queries.reasons.${value}`) })),
    lineOptions,
    counter: messageCheck.counter,
    reasonError: isSubmitted && values.reason === null ? t('queries.form.reasonRequired') : null,
    messageError: messageCheck.tooLongError ?? (isSubmitted ? messageCheck.tooShortError : null),
    hasChanges: values.message !== initialValues.message && !mutation.isPending && !mutation.isSuccess,
    blockReason: useWriteBlock(),
    isSending: mutation.isPending,
    sendQuery,
    /** Set after the server refused the query because a payment reserves the invoice. */
    conflict: isReserved ? { ...conflict, dismissConflict: mutation.reset } : null,
  };
}
