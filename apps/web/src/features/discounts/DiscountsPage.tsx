import { describeDiscount, useDiscounts } from '@bank/client/discounts';
import { usePresentation } from '@bank/client/presentation';
import type { Discount } from '@bank/contract';
import { BadgePercent } from 'lucide-react';
import { useState } from 'react';
import { AmountText } from '../../ui/AmountText';
import { PillGroup } from '../../ui/Choices';
import { EmptyState } from '../../ui/Feedback';
import { Page } from '../../ui/Page';
import { PeriodFields } from '../../ui/PeriodFields';
import { QueryState } from '../../ui/QueryState';
import type { Column } from '../../ui/table/columns';
import { QueryTable } from '../../ui/table/QueryTable';
import { Text } from '../../ui/Text';
import { InvoicePanel } from '../invoices/InvoicePanel';
import { DiscountOverview } from './DiscountOverview';

export function DiscountsPage() {
  const presentation = usePresentation();
  const { t, format } = presentation;
  const { period, reportsQuery, report, currencyOptions, setCurrency, recordsQuery } = useDiscounts();
  const [openRecord, setOpenRecord] = useState<Discount | null>(null);
  const emptyState = (
    <EmptyState icon={BadgePercent} title={t('discounts.empty.title')} message={t('discounts.empty.message')} />
  );
  const columns: Column<Discount>[] = [
    {
      header: t('desktop.columns.date'),
      width: 8,
      hideOrder: 2,
      renderCell: ({ earnedAt }) => format.formatDate(earnedAt),
    },
    {
      header: t('desktop.columns.source'),
      width: 15,
      renderCell: ({ description }) => <Text variant="strong">{description}</Text>,
    },
    {
      header: t('payments.fields.type'),
      width: 12,
      hideOrder: 1,
      renderCell: (record) => <Text tone="neutral">{describeDiscount(presentation, record).type}</Text>,
    },
    {
      header: t('payments.fields.amount'),
      width: 8,
      align: 'end',
      renderCell: ({ amount }) => (
        <AmountText amount={amount} variant="strong" tone={amount.minorUnits > 0 ? 'positive' : undefined} />
      ),
    },
  ];

  return (
    <Page
      title={t('common.sections.discounts')}
      layout="table"
      actions={
        currencyOptions.length > 1 && (
          <PillGroup
            label={t('payments.fields.currency')}
            options={currencyOptions}
            value={report?.currency ?? null}
            onChange={setCurrency}
          />
        )
      }
      panel={
        openRecord?.invoiceId && (
          <InvoicePanel key={openRecord.id} invoiceId={openRecord.invoiceId} onClose={() => setOpenRecord(null)} />
        )
      }
    >
      <PeriodFields period={period} />
      <QueryState query={reportsQuery}>
        {() =>
          report ? (
            <>
              <DiscountOverview report={report} range={period.range} />
              <QueryTable
                label={t('discounts.records')}
                query={recordsQuery}
                columns={columns}
                getRowId={({ id }) => id}
                openRowId={openRecord?.id}
                canOpenRow={({ invoiceId }) => invoiceId !== null}
                onOpenRow={(record) => setOpenRecord(record.invoiceId ? record : null)}
                emptyState={emptyState}
              />
            </>
          ) : (
            emptyState
          )
        }
      </QueryState>
    </Page>
  );
}
