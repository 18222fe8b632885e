import { describeTransaction, useAccounts, useDefaultAccount } from '@bank/client/accounts';
import { useTranslation } from '@bank/client/i18n';
import { compactItems, usePresentation } from '@bank/client/presentation';
import type { AccountTransaction } from '@bank/contract';
import { Download, Wallet } from 'lucide-react';
import { useState } from 'react';
import { useParams } from 'wouter';
import { AmountText } from '../../ui/AmountText';
import { LinkButton } from '../../ui/Button';
import { EmptyState } from '../../ui/Feedback';
import { Inline } from '../../ui/Layout';
import { Page, SidePanel } from '../../ui/Page';
import { QueryState } from '../../ui/QueryState';
import { DetailCard } from '../../ui/Rows';
import { AccountCards } from './AccountCards';
import { TransactionTable } from './TransactionTable';

function TransactionPanel({ transaction, onClose }: { transaction: AccountTransaction; onClose: () => void }) {
  const presentation = usePresentation();
  const { t } = presentation;
  const { amount, kind, reference, paymentId } = transaction;
  const { title, date } = describeTransaction(presentation, transaction);
  return (
    <SidePanel title={title} onClose={onClose}>
      <AmountText amount={amount} variant="figure" isSigned />
      <DetailCard
        items={compactItems([
          { label: t('desktop.columns.date'), value: date },
          { label: t('payments.fields.type'), value: t(`accounts.kinds.${kind}`) },
          reference !== '' && { label: t('payments.fields.reference'), value: reference },
        ])}
      />
      {paymentId && (
        <Inline>
          <LinkButton href={`/payments/${paymentId}`}>{t('invoices.notices.openPayment')}</LinkButton>
        </Inline>
      )}
    </SidePanel>
  );
}

export function AccountsPage() {
  const { t } = useTranslation();
  const { accountId } = useParams();
  const query = useAccounts();
  const defaultAccount = useDefaultAccount();
  const account = query.data?.find(({ id }) => id === accountId) ?? defaultAccount;
  const [openRow, setOpenRow] = useState<{ accountId: string; transaction: AccountTransaction } | null>(null);
  const transaction = openRow?.accountId === account?.id ? openRow?.transaction : undefined;
  return (
    <Page
      title={t('common.sections.accounts')}
      layout="table"
      actions={
        account && (
          <LinkButton href={`/exports?accountId=${account.id}`} icon={Download}>
            {t('accounts.statement')}
          </LinkButton>
        )
      }
      panel={
        transaction && (
          <TransactionPanel key={transaction.id} transaction={transaction} onClose={() => setOpenRow(null)} />
        )
      }
    >
      <QueryState query={query}>
        {(accounts) =>
          account ? (
            <>
              <AccountCards accounts={accounts} currentAccountId={account.id} />
              <TransactionTable
                key={account.id}
                account={account}
                openRowId={transaction?.id}
                onOpenRow={(row) => setOpenRow({ accountId: account.id, transaction: row })}
              />
            </>
          ) : (
            <EmptyState icon={Wallet} title={t('accounts.empty.title')} message={t('accounts.empty.message')} />
          )
        }
      </QueryState>
    </Page>
  );
}
