import { describeTransaction, listAccountDetails, useAccounts, useTransactions } from '@bank/client/accounts';
import { usePresentation } from '@bank/client/presentation';
import type { AccountTransaction } from '@bank/contract';
import { router, useLocalSearchParams } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import { DetailList, EmptyState, IconButton, LeadingFigure, ListRow, PagedList, Screen, Section, Text } from '../../ui';

export function TransactionsScreen() {
  const { accountId } = useLocalSearchParams<{ accountId: string }>();
  const presentation = usePresentation();
  const { t } = presentation;
  const accountsQuery = useAccounts();
  const query = useTransactions(accountId);
  const account = accountsQuery.data?.find(({ id }) => id === accountId);

  const header = account && (
    <>
      <LeadingFigure label={t('accounts.available')} amount={account.available} />
      <DetailList items={listAccountDetails(presentation, account)} />
      <Section title={t('accounts.transactions')} />
    </>
  );
  const openExports = () => router.push(`/exports?accountId=${accountId}`);

  return (
    <Screen
      title={account?.name ?? t('accounts.account')}
      actions={<IconButton icon={FileDown} label={t('accounts.statement')} isFilled onPress={openExports} />}
      isScrollable={false}
      dataUpdatedAt={query.dataUpdatedAt || accountsQuery.dataUpdatedAt}
    >
      <PagedList
        query={{ ...query, refetch: () => Promise.all([query.refetch(), accountsQuery.refetch()]) }}
        items={query.data ?? []}
        getKey={({ id }) => id}
        renderItem={(transaction) => <TransactionRow transaction={transaction} />}
        header={header}
        emptyState={
          <EmptyState title={t('accounts.noTransactions.title')} message={t('accounts.noTransactions.message')} />
        }
      />
    </Screen>
  );
}

function TransactionRow({ transaction }: { transaction: AccountTransaction }) {
  const { title, date, description } = describeTransaction(usePresentation(), transaction);
  const { amount, paymentId } = transaction;
  const openPayment = paymentId ? () => router.push(`/payments/${paymentId}`) : undefined;
  return (
    <ListRow title={title} amount={amount} isAmountSigned onPress={openPayment}>
      <Text variant="secondary" color="textMuted">
        {description ? `${date} · ${description}` : date}
      </Text>
    </ListRow>
  );
}
