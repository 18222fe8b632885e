import { useAccounts } from '@bank/client/accounts';
import { useTranslation } from '@bank/client/i18n';
import type { PaymentRunForm, RunRow } from '@bank/client/paymentRuns';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, memo, use } from 'react';
import { EmptyState, NoticeList, PagedList, type QueryState } from '../../ui';
import { CreditOffer } from '../invoices/CreditOffer';
import { RunInvoiceRow } from './RunInvoiceRow';
import { RunSettings } from './RunSettings';

// A render of the list measures all its mounted rows, so a change of the selection bypasses it through this context.
const RunFormContext = createContext<PaymentRunForm | null>(null);

function ListHeader() {
  const form = use(RunFormContext);
  if (!form) return null;
  return (
    <>
      <RunSettings form={form} />
      <NoticeList notices={form.notices} />
      {form.creditInvoices.map((invoice) => (
        <CreditOffer key={invoice.gross.currency} invoice={invoice} />
      ))}
    </>
  );
}

function ListItem({ row }: { row: RunRow }) {
  const form = use(RunFormContext);
  return form && <RunInvoiceRow row={row} isSelected={form.isSelected(row)} onChange={form.setSelected} />;
}

const MemoizedList = memo(function MemoizedList({ rows, ...query }: QueryState & { rows: readonly RunRow[] }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={query}
      items={rows}
      getKey={({ invoice }) => invoice.id}
      renderItem={(row) => <ListItem row={row} />}
      header={<ListHeader />}
      emptyState={<EmptyState icon={CircleCheck} title={t('runs.empty')} message={t('runs.emptyHint')} />}
    />
  );
});

export function RunInvoiceList({ form }: { form: PaymentRunForm }) {
  const accountsQuery = useAccounts();
  const { data, error, refetch } = form.sourceAccount ? form.query : accountsQuery;
  return (
    <RunFormContext value={form}>
      <MemoizedList rows={form.rows} data={data} error={error} refetch={refetch} />
    </RunFormContext>
  );
}
