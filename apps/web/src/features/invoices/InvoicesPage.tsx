import { useInvoiceList } from '@bank/client/invoices';
import { usePresentation } from '@bank/client/presentation';
import { useProfile } from '@bank/client/session';
import type { InvoiceSummary } from '@bank/contract';
import { findInvoiceBlock, INVOICE_TABS, type InvoiceTab } from '@bank/domain';
import { FileText, ListChecks, SearchX } from 'lucide-react';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { useLocation, useParams } from 'wouter';
import { LinkButton } from '../../ui/Button';
import { PillGroup } from '../../ui/Choices';
import { EmptyState } from '../../ui/Feedback';
import { SearchField } from '../../ui/Fields';
import { Inline } from '../../ui/Layout';
import { Page } from '../../ui/Page';
import type { Sort } from '../../ui/table/columns';
import { QueryTable } from '../../ui/table/QueryTable';
import { useFilterParam } from '../../ui/useFilterParam';
import { createInvoiceColumns, type InvoiceSortKey } from './invoiceColumns';
import { InvoicePanel } from './InvoicePanel';
import { SelectionBar } from './SelectionBar';
import { useSelectionContext } from './SelectionContext';

/** The order that `listInvoices` applies without `sortBy`. */
function getDefaultSort(tab: InvoiceTab | null): Sort<InvoiceSortKey> {
  return tab === null || tab === 'paid'
    ? { sortBy: 'issueDate', sortDirection: 'desc' }
    : { sortBy: 'dueDate', sortDirection: 'asc' };
}

export function InvoicesPage() {
  const presentation = usePresentation();
  const { t } = presentation;
  const { user } = useProfile();
  const { invoiceId } = useParams();
  const [, navigate] = useLocation();
  const tabParam = useFilterParam('tab', INVOICE_TABS);
  const [searchText, setSearchText] = useState('');
  const [sort, setSort] = useState<Sort<InvoiceSortKey>>();
  const { query, tabs, emptyState, isSearching } = useInvoiceList({ tab: tabParam.value, searchText, ...sort });
  const selection = useSelectionContext();
  const { invoicesById } = useSyncExternalStore(selection.store.subscribe, selection.store.getState);
  const tab = isSearching ? null : tabParam.value;
  const columns = useMemo(() => createInvoiceColumns(presentation, tab === 'paid'), [presentation, tab]);

  function changeTab(nextTab: InvoiceTab): void {
    setSearchText('');
    setSort(undefined);
    tabParam.setValue(nextTab);
  }

  return (
    <Page
      title={t('common.sections.invoices')}
      layout="table"
      actions={
        user.roles.includes('payer') && (
          <LinkButton
            href="/pay/run"
            icon={ListChecks}
            variant={invoicesById.size > 0 || invoiceId ? 'secondary' : 'primary'}
          >
            {t('invoices.paymentRun')}
          </LinkButton>
        )
      }
      panel={
        invoiceId && (
          <InvoicePanel key={invoiceId} invoiceId={invoiceId} onClose={() => navigate(`/invoices${tabParam.search}`)} />
        )
      }
    >
      <Inline justify="space-between">
        <PillGroup label={t('invoices.status')} options={tabs} value={tab} onChange={changeTab} />
        <SearchField label={t('invoices.search')} value={searchText} onChange={setSearchText} />
      </Inline>
      <QueryTable<InvoiceSummary, InvoiceSortKey>
        key={tab}
        label={t('common.sections.invoices')}
        query={query}
        columns={columns}
        getRowId={({ id }) => id}
        sort={sort ?? getDefaultSort(tab)}
        onSortChange={setSort}
        openRowId={invoiceId}
        onOpenRow={({ id }) => navigate(`/invoices/${id}${tabParam.search}`)}
        selection={
          tab === 'paid'
            ? undefined
            : {
                isSelected: ({ id }) => invoicesById.has(id),
                isSelectable: (invoice) => findInvoiceBlock(invoice) === null,
                getLabel: ({ number }) => t('invoices.selection.select', { number }),
                setSelected: selection.setSelected,
              }
        }
        emptyState={<EmptyState icon={isSearching ? SearchX : FileText} {...emptyState} />}
      />
      <SelectionBar selection={selection} hasRows={tab !== 'paid' && Boolean(query.data?.length)} />
    </Page>
  );
}
