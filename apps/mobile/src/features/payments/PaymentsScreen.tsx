import { useTranslation } from '@bank/client/i18n';
import { usePaymentList } from '@bank/client/payments';
import { useProfile } from '@bank/client/session';
import { PAYMENT_FILTERS } from '@bank/contract';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Users from 'lucide-react-native/icons/users';
import { Button, ButtonRow, EmptyState, FilterTabs, IconButton, PagedList, Screen } from '../../ui';
import { PaymentRow } from './PaymentRow';

export function PaymentsScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ filter?: string }>();
  const filter = PAYMENT_FILTERS.find((value) => value === params.filter) ?? 'all';
  const query = usePaymentList(filter);
  const isPayer = useProfile().user.roles.includes('payer');
  const toolbar = (
    <FilterTabs
      label={t('common.sections.payments')}
      options={PAYMENT_FILTERS.map((value) => ({ value, label: t(`payments.filters.${value}`) }))}
      value={filter}
      onChange={(value) => router.setParams({ filter: value })}
    />
  );
  const footer = isPayer && (
    <ButtonRow>
      <Button label={t('runs.title')} variant="secondary" onPress={() => router.push('/pay/run')} />
      <Button label={t('payments.newPayment')} onPress={() => router.push('/pay/transfer')} />
    </ButtonRow>
  );
  return (
    <Screen
      title={t('common.sections.payments')}
      isTab
      isScrollable={false}
      dataUpdatedAt={query.dataUpdatedAt}
      toolbar={toolbar}
      footer={footer}
      actions={
        isPayer && (
          <IconButton
            icon={Users}
            label={t('common.sections.payees')}
            isFilled
            onPress={() => router.push('/payees')}
          />
        )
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
