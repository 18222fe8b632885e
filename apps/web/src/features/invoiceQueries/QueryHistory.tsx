import { useTranslation } from '@bank/client/i18n';
import { describeQueryHistory, useCloseQuery, type QueryThreadView } from '@bank/client/invoiceQueries';
import { usePresentation } from '@bank/client/presentation';
import { useWriteBlock } from '@bank/client/session';
import type { InvoiceDetail, InvoiceQuery } from '@bank/contract';
import { useState } from 'react';
import { AmountText } from '../../ui/AmountText';
import { Button, DisabledReason } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';
import { Card, Inline, Section, Stack } from '../../ui/Layout';
import { QueryState, type QueryStatus } from '../../ui/QueryState';
import { ListCard, ListRow } from '../../ui/Rows';
import { Chip, Text } from '../../ui/Text';
import { QueryMessage } from './QueryMessage';
import { ReplyDialog } from './ReplyDialog';

function QueryThread({ thread }: { thread: QueryThreadView }) {
  const { t } = useTranslation();
  const blockReason = useWriteBlock();
  const closeQuery = useCloseQuery();
  const [openDialog, setOpenDialog] = useState<'reply' | 'close' | null>(null);
  const closeDialog = () => setOpenDialog(null);
  return (
    <Card>
      <Stack gap={0}>
        <Inline justify="space-between">
          <Text variant="strong">{thread.title}</Text>
          <Chip {...thread.status} />
        </Inline>
        <Text tone="neutral">{thread.subtitle}</Text>
      </Stack>
      <Stack gap={8}>
        {thread.messages.map((message) => (
          <QueryMessage key={message.id} message={message} />
        ))}
      </Stack>
      {!thread.isClosed && (
        <Inline>
          {(['reply', 'close'] as const).map((action) => (
            <Button key={action} isDisabled={blockReason !== null} onClick={() => setOpenDialog(action)}>
              {t(`queries.thread.${action}`)}
            </Button>
          ))}
          <DisabledReason reason={blockReason} />
        </Inline>
      )}
      {openDialog === 'reply' && <ReplyDialog thread={thread} onClose={closeDialog} />}
      {openDialog === 'close' && (
        <ConfirmDialog
          title={t('queries.thread.closeTitle')}
          message={t('queries.thread.closeMessage')}
          confirmLabel={t('queries.thread.close')}
          isPending={closeQuery.isPending}
          onConfirm={() => closeQuery.mutate({ queryId: thread.id }, { onSettled: closeDialog })}
          onClose={closeDialog}
        />
      )}
    </Card>
  );
}

export function QueryHistory({ invoice, query }: { invoice: InvoiceDetail; query: QueryStatus<InvoiceQuery[]> }) {
  const presentation = usePresentation();
  const entries = describeQueryHistory(presentation, invoice, query.data ?? []);
  // Most invoices have no history, so a skeleton would only shift the content below it.
  if (entries.length === 0 && !query.error && invoice.status !== 'queried') return null;
  return (
    <Section headingLevel={3} title={presentation.t('queries.history')}>
      <QueryState query={query} isCompact>
        {() =>
          entries.map((entry) =>
            entry.kind === 'query' ? (
              <QueryThread key={entry.id} thread={entry} />
            ) : (
              <ListCard key={entry.id}>
                <ListRow title={entry.title} subtitle={entry.subtitle}>
                  <AmountText amount={entry.amount} tone="positive" />
                </ListRow>
              </ListCard>
            ),
          )
        }
      </QueryState>
    </Section>
  );
}
