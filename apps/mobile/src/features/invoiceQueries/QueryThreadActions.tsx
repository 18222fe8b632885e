import { useErrorMessage } from '@bank/client/i18n';
import { useCloseQuery, useQueryReply } from '@bank/client/invoiceQueries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, ConfirmDialog, DisabledReason, DiscardGuard, Sheet, TextField } from '../../ui';

export function QueryThreadActions({ queryId }: { queryId: string }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [openDialog, setOpenDialog] = useState<'reply' | 'close' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const reply = useQueryReply(queryId, closeDialog);
  const closeMutation = useCloseQuery();
  const buttonProps = { variant: 'secondary', isDisabled: reply.blockReason !== null } as const;

  const sendButton = (
    <Button
      label={t('queries.thread.sendReply')}
      isLoading={reply.isSending}
      isDisabled={!reply.isValid}
      disabledReason={reply.blockReason}
      onPress={reply.sendReply}
    />
  );

  return (
    <>
      <DisabledReason reason={reply.blockReason} />
      <ButtonRow>
        <Button
          {...buttonProps}
          label={t(reply.text === '' ? 'queries.thread.reply' : 'queries.thread.continueReply')}
          onPress={() => setOpenDialog('reply')}
        />
        <Button
          {...buttonProps}
          label={t('queries.thread.close')}
          isLoading={closeMutation.isPending}
          onPress={() => setOpenDialog('close')}
        />
      </ButtonRow>
      <Sheet
        isOpen={openDialog === 'reply'}
        title={t('queries.thread.reply')}
        onClose={closeDialog}
        footer={sendButton}
      >
        <TextField
          label={t('queries.thread.replyLabel')}
          multiline
          autoFocus
          readOnly={reply.isSending}
          value={reply.text}
          onChangeText={reply.setText}
          counter={reply.counter}
          hint={t('queries.thread.replyHint')}
          error={reply.textError ?? (reply.sendError && getErrorMessage(reply.sendError))}
        />
      </Sheet>
      <ConfirmDialog
        isOpen={openDialog === 'close'}
        title={t('queries.thread.closeTitle')}
        message={t('queries.thread.closeMessage')}
        confirmLabel={t('queries.thread.close')}
        onConfirm={() => {
          closeDialog();
          closeMutation.mutate({ queryId });
        }}
        onCancel={closeDialog}
      />
      <DiscardGuard hasChanges={reply.text !== ''} />
    </>
  );
}
