import type { InvoiceDetail, InvoiceQuery } from '@bank/contract';
import type { QueryStatus } from '@bank/domain';
import type { Tone } from '../design';
import type { Presentation } from '../presentation';

const statusTones: Record<QueryStatus, Tone> = { open: 'warning', answered: 'positive', closed: 'neutral' };

function describeQuery({ t, format }: Presentation, query: InvoiceQuery) {
  const { id, line, status, createdAt } = query;
  const firstMessage = { id, side: 'user', author: query.author, text: query.message, at: createdAt };
  return {
    kind: 'query' as const,
    id,
    at: createdAt,
    title: t(`queries.reasons.${query.reason}`),
    subtitle: line
      ? t('queries.thread.line', { number: line.index + 1, description: line.description })
      : t('queries.form.wholeInvoice'),
    status: { label: t(`queries.statuses.${status}`), tone: statusTones[status] },
    isClosed: status === 'closed',
    messages: [firstMessage, ...query.replies].map((message) => ({
      id: message.id,
      author: message.author,
      time: format.formatDateTime(message.at),
      text: message.text,
      isFromSupplier: message.side === 'supplier',
    })),
  };
}

export type QueryThreadView = ReturnType<typeof describeQuery>;

/** Returns queries and credits in one list, oldest first. */
export function describeQueryHistory(
  presentation: Presentation,
  invoice: InvoiceDetail,
  queries: readonly InvoiceQuery[],
) {
  const { t, format } = presentation;
  const credits = invoice.credits.map(({ kind, number, amount, at }, index) => ({
    kind: 'credit' as const,
    id: `credit-${index}`,
    at,
    title: t(`queries.credits.${kind}`, { number }),
    subtitle: format.formatDateTime(at),
    amount,
  }));
  return [...queries.map((query) => describeQuery(presentation, query)), ...credits].sort(
    (left, right) => Date.parse(left.at) - Date.parse(right.at),
  );
}
