import { describeTransaction, listAccountDetails, useTransactions } from '@bank/client/accounts';
import { usePresentation } from '@bank/client/presentation';
import type { Account, AccountTransaction } from '@bank/contract';
import { ArrowLeftRight } from 'lucide-react';
import { AmountText } from '../../ui/AmountText';
import { EmptyState } from '../../ui/Feedback';
import { Inline } from '../../ui/Layout';
import { QueryTable } from '../../ui/table/QueryTable';
import { Text } from '../../ui/Text';

interface TransactionTableProps {
  account: Account;
  openRowId: string | undefined;
  onOpenRow: (transaction: AccountTransaction) => void;
}

export function TransactionTable({ account, ...tableProps }: TransactionTableProps) {
  const presentation = usePresentation();
  const { t, format } = presentation;
  const query = useTransactions(account.id);
  return (
    <>
      <Inline justify="space-between">
        <Text as="h2" variant="heading">
          {t('accounts.transactions')}
        </Text>
        <Inline gap={16}>
          {listAccountDetails(presentation, account).map(({ label, value }) => (
            <p key={label}>
              <Text tone="neutral">{label}</Text> {value}
            </p>
          ))}
        </Inline>
      </Inline>
      <QueryTable
        {...tableProps}
        label={t('accounts.transactions')}
        query={query}
        getRowId={({ id }) => id}
        columns={[
          {
            header: t('desktop.columns.date'),
            width: 8,
            hideOrder: 2,
            renderCell: (row) => format.formatDate(row.bookingDate),
          },
          {
            header: t('desktop.columns.counterparty'),
            width: 14,
            renderCell: (row) => <Text variant="strong">{describeTransaction(presentation, row).title}</Text>,
          },
          {
            header: t('payments.fields.reference'),
            width: 17,
            hideOrder: 1,
            renderCell: (row) => <Text tone="neutral">{describeTransaction(presentation, row).description}</Text>,
          },
          {
            header: t('payments.fields.amount'),
            width: 8.5,
            align: 'end',
            renderCell: ({ amount }) => <AmountText amount={amount} variant="strong" isSigned />,
          },
        ]}
        emptyState={
          <EmptyState
            icon={ArrowLeftRight}
            title={t('accounts.noTransactions.title')}
            message={t('accounts.noTransactions.message')}
          />
        }
      />
    </>
  );
}
