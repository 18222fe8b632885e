import { useAccounts } from '@bank/client/accounts';
import { maskIban } from '@bank/domain';
import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { AmountText, EmptyState, LinkPanel, QueryView, Screen, SplitLine, Text } from '../../ui';

export function AccountsScreen() {
  const { t } = useTranslation();
  const query = useAccounts();
  return (
    <Screen title={t('common.sections.accounts')} onRefresh={query.refetch} dataUpdatedAt={query.dataUpdatedAt}>
      <QueryView query={query}>
        {(accounts) =>
          accounts.map(({ id, name, iban, currency, available, booked }) => (
            <LinkPanel
              key={id}
              title={name}
              subtitle={`${currency} · ${maskIban(iban)}`}
              onPress={() => router.push(`/accounts/${id}`)}
            >
              <SplitLine end={<AmountText amount={available} variant="title" />}>
                <Text variant="secondary" color="textMuted">
                  {t('accounts.available')}
                </Text>
              </SplitLine>
              <SplitLine end={<AmountText amount={booked} variant="secondary" color="textMuted" />}>
                <Text variant="secondary" color="textMuted">
                  {t('accounts.booked')}
                </Text>
              </SplitLine>
            </LinkPanel>
          ))
        }
      </QueryView>
      {query.data?.length === 0 && (
        <EmptyState icon={Wallet} title={t('accounts.empty.title')} message={t('accounts.empty.message')} />
      )}
    </Screen>
  );
}
