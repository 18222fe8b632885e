import { useErrorMessage, useTranslation } from '@bank/client/i18n';
import { useQueryReply, type QueryThreadView } from '@bank/client/invoiceQueries';
import { Button, DisabledReason } from '../../ui/Button';
import { FormDialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Feedback';
import { TextAreaField } from '../../ui/Fields';
import { Form } from '../../ui/Form';
import { Card, Inline, Stack } from '../../ui/Layout';
import { QueryMessage } from './QueryMessage';

export function ReplyDialog({ thread, onClose }: { thread: QueryThreadView; onClose: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const reply = useQueryReply(thread.id, onClose);
  const lastMessage = thread.messages.at(-1);
  const hasText = reply.text.trim() !== '';
  const blockReason = reply.blockReason ?? (hasText ? null : t('queries.form.tooShort', { count: 1 }));
  return (
    <FormDialog title={t('queries.thread.reply')} hasChanges={hasText} onClose={onClose}>
      <Form onSubmit={reply.sendReply}>
        <Stack>
          {lastMessage && (
            <Card>
              <QueryMessage message={lastMessage} />
            </Card>
          )}
          <TextAreaField
            label={t('queries.thread.replyLabel')}
            rowCount={4}
            value={reply.text}
            hint={t('queries.thread.replyHint')}
            counter={reply.counter}
            error={reply.textError}
            onChange={reply.setText}
          />
          {reply.sendError && <Notice tone="danger">{getErrorMessage(reply.sendError)}</Notice>}
          <Inline justify="end">
            <DisabledReason reason={blockReason} />
            <Button
              type="submit"
              variant="primary"
              isPending={reply.isSending}
              isDisabled={blockReason !== null || !reply.isValid}
            >
              {t('queries.thread.sendReply')}
            </Button>
          </Inline>
        </Stack>
      </Form>
    </FormDialog>
  );
}
