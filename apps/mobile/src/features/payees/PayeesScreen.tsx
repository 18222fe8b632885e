import { spacing } from '@bank/client/design';
import { useTranslation } from '@bank/client/i18n';
import { formatDestinationAccount, searchPayees, usePayeeBlock, usePayees } from '@bank/client/payees';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, EmptyState, ListRow, PagedList, Screen, SearchField } from '../../ui';

export function PayeesScreen() {
  const { t } = useTranslation();
  const query = usePayees();
  const payeeBlock = usePayeeBlock();
  const [searchText, setSearchText] = useState('');
  const payees = query.data ?? [];
  return (
    <Screen
      title={t('common.sections.payees')}
      isScrollable={false}
      dataUpdatedAt={query.dataUpdatedAt}
      toolbar={
        payees.length > 0 && <SearchField label={t('payees.search')} value={searchText} onChangeText={setSearchText} />
      }
      footer={
        <Button
          label={t('payees.add')}
          icon={Plus}
          disabledReason={payeeBlock}
          onPress={() => router.push('/payees/new')}
        />
      }
    >
      <PagedList
        query={query}
        items={searchPayees(payees, searchText)}
        getKey={({ id }) => id}
        renderItem={(payee) => (
          <ListRow
            title={payee.name}
            subtitle={formatDestinationAccount(payee)}
            onPress={() => router.push(`/payees/${payee.id}`)}
            trailingControl={
              <Button
                variant="secondary"
                style={styles.payButton}
                label={t('payments.actions.pay')}
                accessibilityLabel={t('payees.payPayee', { name: payee.name })}
                onPress={() => router.push({ pathname: '/pay/transfer', params: { payeeId: payee.id } })}
              />
            }
          />
        )}
        emptyState={
          payees.length > 0 ? (
            <EmptyState title={t('payees.noMatches')} />
          ) : (
            <EmptyState icon={Users} title={t('payees.empty')} message={t('payees.emptyHint')} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ payButton: { marginRight: spacing.md } });
