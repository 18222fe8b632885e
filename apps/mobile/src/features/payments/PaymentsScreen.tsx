import { useTranslation } from '@bank/client/i18n';
import { usePaymentList } from '@bank/client/payments';
import { useProfile } from '@bank/client/session';
import { PAYMENT_FILTERS } from '@bank/contract';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { Button, ButtonRow, EmptyState, FilterTabs, PagedList, Screen } from '../../ui';
import { PaymentRow } from './PaymentRow';

export function PaymentsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = PAYMENT_FILTERS.find((value) => value === params.filter) ?? 'all';
  const query = usePaymentList(filter);
  const isPayer = useProfile().user.roles.includes('payer');
  const toolbar = (
    <>
      {isPayer && (
        <ButtonRow>
          <Button
            label={t('runs.title')}
            icon={ListChecks}
            variant="secondary"
            onPress={() => router.push('/pay/run')}
          />
          <Button label={t('payees.title')} icon={Users} variant="secondary" onPress={() => router.push('/payees')} />
        </ButtonRow>
      )}
      <FilterTabs
        label={t('payments.title')}
        options={PAYMENT_FILTERS.map((value) => ({ value, label: t(`payments.filters.${value}`) }))}
        value={filter}
        onChange={(value) => router.setParams({ filter: value })}
      />
    </>
  );
  return (
    <Screen
      title={t('payments.title')}
      isTab
      isScrollable={false}
      dataUpdatedAt={query.dataUpdatedAt}
      toolbar={toolbar}
      footer={
        isPayer && <Button label={t('payments.newPayment')} icon={Plus} onPress={() => router.push('/pay/transfer')} />
      }
    >
      <PagedList
        key={filter}
        query={query}
        items={query.data ?? []}
        getKey={({ id }) => id}
        renderItem={(payment) => <PaymentRow payment={payment} />}
        emptyState={
          <EmptyState
            icon={ArrowUpRight}
            title={t(`payments.empty.${filter}`)}
            message={isPayer && filter === 'all' ? t('payments.emptyHint') : undefined}
          />
        }
      />
    </Screen>
  );
}
