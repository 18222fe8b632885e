import { describeQueryHistory } from '@bank/client/invoiceQueries';
import { useInvoiceQueries } from '@bank/client/invoices';
import { usePresentation } from '@bank/client/presentation';
import type { InvoiceDetail } from '@bank/contract';
import { ListRow, Panel, QueryView, Section } from '../../ui';
import { QueryThread } from './QueryThread';

export function QueryHistory({ invoice }: { invoice: InvoiceDetail }) {
  const presentation = usePresentation();
  const query = useInvoiceQueries(invoice.id);
  const entries = describeQueryHistory(presentation, invoice, query.data ?? []);
  // Most invoices have no history, so a skeleton would only shift the layout.
  if (entries.length === 0 && (query.data || !query.error)) return null;
  return (
    <Section title={presentation.t('queries.history')}>
      <QueryView query={query} skeletonRowCount={1}>
        {() =>
          entries.map((entry) =>
            entry.kind === 'query' ? (
              <QueryThread key={entry.id} thread={entry} />
            ) : (
              <Panel key={entry.id}>
                <ListRow title={entry.title} subtitle={entry.subtitle} amount={entry.amount} />
              </Panel>
            ),
          )
        }
      </QueryView>
    </Section>
  );
}
