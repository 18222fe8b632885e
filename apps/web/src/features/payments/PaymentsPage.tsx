import { describePaymentStatus, describePurpose, usePaymentList } from '@bank/client/payments';
import { usePresentation } from '@bank/client/presentation';
import { useProfile } from '@bank/client/session';
import { PAYMENT_FILTERS, type PaymentSummary } from '@bank/contract';
import { ArrowLeftRight, ListChecks, Plus } from 'lucide-react';
import { useLocation, useParams } from 'wouter';
import { AmountText } from '../../ui/AmountText';
import { LinkButton } from '../../ui/Button';
import { PillGroup } from '../../ui/Choices';
import { EmptyState } from '../../ui/Feedback';
import { Page } from '../../ui/Page';
import type { Column } from '../../ui/table/columns';
import { QueryTable } from '../../ui/table/QueryTable';
import { Chip, Text } from '../../ui/Text';
import { useFilterParam } from '../../ui/useFilterParam';
import { PaymentPanel } from './PaymentPanel';

export function PaymentsPage() {
  const presentation = usePresentation();
  const { t, format } = presentation;
  const { user } = useProfile();
  const { paymentId } = useParams();
  const [, navigate] = useLocation();
  const filter = useFilterParam('filter', PAYMENT_FILTERS);
  const query = usePaymentList(filter.value);
  const columns: Column<PaymentSummary>[] = [
    {
      header: t('desktop.columns.recipient'),
      width: 14,
      renderCell: ({ destination }) => <Text variant="strong">{destination.name}</Text>,
    },
    {
      header: t('payments.fields.reference'),
      width: 8.75,
      hideOrder: 2,
      renderCell: (payment) => <Text tone="neutral">{describePurpose(presentation, payment)}</Text>,
    },
    {
      header: t('invoices.status'),
      width: 9,
      hideOrder: 4,
      renderCell: (payment) => <Chip {...describePaymentStatus(presentation, payment)} />,
    },
    {
      header: t('desktop.columns.date'),
      width: 8,
      hideOrder: 3,
      renderCell: ({ executionDate }) => format.formatDate(executionDate),
    },
    {
      header: t('payments.fields.createdBy'),
      width: 8.5,
      hideOrder: 1,
      renderCell: ({ createdBy }) => <Text tone="neutral">{createdBy.displayName}</Text>,
    },
    {
      header: t('payments.fields.amount'),
      width: 8,
      align: 'end',
      renderCell: ({ amount }) => <AmountText amount={amount} variant="strong" />,
    },
  ];

  return (
    <Page
      title={t('common.sections.payments')}
      layout="table"
      actions={
        user.roles.includes('payer') && (
          <>
            {!paymentId && (
              <LinkButton href="/pay/run" icon={ListChecks}>
                {t('runs.title')}
              </LinkButton>
            )}
            <LinkButton href="/pay/transfer" variant={paymentId ? 'secondary' : 'primary'} icon={Plus}>
              {t('payments.newPayment')}
            </LinkButton>
          </>
        )
      }
      panel={
        paymentId && (
          <PaymentPanel key={paymentId} paymentId={paymentId} onClose={() => navigate(`/payments${filter.search}`)} />
        )
      }
    >
      <PillGroup
        label={t('invoices.status')}
        options={PAYMENT_FILTERS.map((value) => ({ value, label: t(`payments.filters.${value}`) }))}
        value={filter.value}
        onChange={filter.setValue}
      />
      <QueryTable
        key={filter.value}
        label={t('common.sections.payments')}
        query={query}
        columns={columns}
        getRowId={({ id }) => id}
        openRowId={paymentId}
        onOpenRow={({ id }) => navigate(`/payments/${id}${filter.search}`)}
        emptyState={
          <EmptyState
            icon={ArrowLeftRight}
            title={t(`payments.empty.${filter.value}`)}
            message={t('payments.emptyHint')}
          />
        }
      />
    </Page>
  );
}
