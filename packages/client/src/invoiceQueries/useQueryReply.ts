import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '../api';
import { useResultToasts } from '../forms';
import { useTranslation } from '../i18n';
import { useToast, useWriteBlock } from '../session';
import { checkMessage } from './checkMessage';
import { useIdempotencyKey } from './useIdempotencyKey';

export function useQueryReply(queryId: string, onSent?: () => void) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { getKey, resetKey } = useIdempotencyKey();
  const [text, setText] = useState('');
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
