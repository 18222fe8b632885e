import { useMutation } from '@tanstack/react-query';
import * as v from 'valibot';
import { useApi } from '../api';
import { useResultToasts, useRetainedValues } from '../forms';
import { useTranslation } from '../i18n';
import { useToast, useWriteBlock } from '../session';
import { checkMessage } from './checkMessage';
import { useIdempotencyKey } from './useIdempotencyKey';

const valuesSchema = v.object({ text: v.string() });

export function useQueryReply(queryId: string, onSent?: () => void) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { getKey, resetKey } = useIdempotencyKey();
  const [{ text }, updateValues] = useRetainedValues({
    storageKey: `queryReply/${queryId}`,
    formId: queryId,
    schema: valuesSchema,
    createValues: () => ({ text: '' }),
  });
  const setText = (text: string) => updateValues({ text });
  const { isValid, counter, tooLongError } = checkMessage(t, text, 1);
  const mutation = useMutation(
    useApi().invoiceQueries.replyToQuery.mutationOptions({
      onSuccess: () => {
        resetKey();
        setText('');
        showSuccess(t('queries.thread.replySent'));
        onSent?.();
      },
    }),
  );
  return {
    text,
    setText,
    counter,
    isValid,
    textError: tooLongError,
    /** The failure of the last attempt; the text is kept. */
    sendError: mutation.error,
    blockReason: useWriteBlock(),
    isSending: mutation.isPending,
    sendReply: () => mutation.mutate({ queryId, text, replyId: getKey(text) }),
  };
}

export function useCloseQuery() {
  const { t } = useTranslation();
  return useMutation(useApi().invoiceQueries.closeQuery.mutationOptions(useResultToasts(t('queries.thread.closed'))));
}
