import { useMutation } from '@tanstack/react-query';
import * as v from 'valibot';
import { useApi } from '../api';
import { useRetainedValues } from '../forms';
import { useErrorMessage, useTranslation } from '../i18n';
import { useToast, useWriteBlock } from '../session';

const valuesSchema = v.object({ openOrderId: v.nullable(v.string()), reasons: v.record(v.string(), v.string()) });

export type RejectionForm = ReturnType<typeof useRejectionForm>;

/** A typed reason outlasts closing the form and the idle timeout. `formId` identifies the screen. */
export function useRejectionForm(formId: string) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const getErrorMessage = useErrorMessage();
  const [{ openOrderId, reasons }, updateValues] = useRetainedValues({
    storageKey: 'rejectionForm',
    formId,
    schema: valuesSchema,
    createValues: () => ({ openOrderId: null, reasons: {} }),
  });
  const closeForm = () => updateValues({ openOrderId: null });
  const getReason = (orderId: string) => reasons[orderId] ?? '';
  const mutation = useMutation(
    useApi().approvals.rejectOrder.mutationOptions({
      onSuccess: () => {
        closeForm();
        showSuccess(t('approvals.rejected'));
      },
    }),
  );

  return {
    openOrderId,
    openForm: (orderId: string) => {
      mutation.reset();
      updateValues({ openOrderId: orderId });
    },
    closeForm,
    getReason,
    setReason: (orderId: string, reason: string) => updateValues({ reasons: { ...reasons, [orderId]: reason } }),
    blockReason: useWriteBlock(),
    /** The form shows it, because its dialog covers toasts. */
    errorMessage: mutation.error && getErrorMessage(mutation.error),
    isRejecting: mutation.isPending,
    rejectOrder: (orderId: string) => mutation.mutate({ orderId, reason: getReason(orderId) }),
  };
}
