import { describeDiscount, useDiscounts } from '@bank/client/discounts';
import { usePresentation } from '@bank/client/presentation';
import type { Discount } from '@bank/contract';
import { router } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, FilterTabs, ListRow, PagedList, PeriodFilter, Screen, Section } from '../../ui';
import { DiscountSummary } from './DiscountSummary';

export function DiscountsScreen() {
  const { t } = useTranslation();
  const { period, reportsQuery, report, currencyOptions, setCurrency, recordsQuery } = useDiscounts();
  const records = report ? (recordsQuery.data ?? []) : [];
  const refetchDiscounts = () => Promise.all([reportsQuery.refetch(), recordsQuery.refetch()]);

  const header = (
    <>
      <View>
        <PeriodFilter period={period} />
        {report && currencyOptions.length > 1 && (
          <FilterTabs
            label={t('accounts.currency')}
            options={currencyOptions}
            value={report.currency}
            onChange={setCurrency}
          />
        )}
      </View>
      {report && <DiscountSummary report={report} range={period.range} />}
      {records.length > 0 && <Section title={t('discounts.records')} />}
    </>
  );

  return (
    <Screen title={t('common.sections.discounts')} isScrollable={false} dataUpdatedAt={reportsQuery.dataUpdatedAt}>
      <PagedList
        query={report ? { ...recordsQuery, refetch: refetchDiscounts } : reportsQuery}
        items={records}
        getKey={({ id }) => id}
        renderItem={(discount) => <DiscountRow discount={discount} />}
        header={header}
        emptyState={
          <EmptyState icon={BadgePercent} title={t('discounts.empty.title')} message={t('discounts.empty.message')} />
        }
      />
    </Screen>
  );
}

function DiscountRow({ discount }: { discount: Discount }) {
  const { type, date } = describeDiscount(usePresentation(), discount);
  const { invoiceId, description, amount } = discount;
  const openInvoice = invoiceId ? () => router.push(`/invoices/${invoiceId}`) : undefined;
  return <ListRow title={description} subtitle={`${type} · ${date}`} amount={amount} onPress={openInvoice} />;
}
