import { useInvoiceList, useInvoiceSelection } from '@bank/client/invoices';
import { INVOICE_TABS, type InvoiceTab } from '@bank/domain';
import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FilterTabs, PagedList, Screen, SearchField } from '../../ui';
import { InvoiceRow } from './InvoiceRow';
import { SelectionBar } from './SelectionBar';

export function InvoicesScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = INVOICE_TABS.find((value) => value === params.tab) ?? 'open';
  const [searchText, setSearchText] = useState('');
  const { query, tabs, emptyState, isSearching } = useInvoiceList({ tab, searchText });
  const selection = useInvoiceSelection();

  const selectTab = (value: InvoiceTab) => {
    setSearchText('');
    router.setParams({ tab: value });
  };

  const toolbar = (
    <>
      <SearchField label={t('invoices.search')} value={searchText} onChangeText={setSearchText} />
      <FilterTabs label={t('invoices.status')} options={tabs} value={isSearching ? null : tab} onChange={selectTab} />
    </>
  );

  return (
    <Screen
      isTab
      title={t('common.sections.invoices')}
      toolbar={toolbar}
      bottomBar={<SelectionBar selection={selection} />}
      isScrollable={false}
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <PagedList
        key={isSearching ? 'search' : tab}
        query={query}
        items={query.data ?? []}
        getKey={({ id }) => id}
        renderItem={(invoice) => <InvoiceRow invoice={invoice} selection={selection} />}
        emptyState={<EmptyState icon={FileText} {...emptyState} />}
      />
    </Screen>
  );
}
