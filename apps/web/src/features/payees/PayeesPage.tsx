import { formatDestinationAccount, searchPayees, usePayees } from '@bank/client/payees';
import { usePresentation } from '@bank/client/presentation';
import type { Payee } from '@bank/contract';
import { SearchX, Smartphone } from 'lucide-react';
import { useMemo, useState } from 'react';
import { useLocation, useParams } from 'wouter';
import { EmptyState, Notice } from '../../ui/Feedback';
import { SearchField } from '../../ui/Fields';
import { Page } from '../../ui/Page';
import { QueryState } from '../../ui/QueryState';
import type { Column } from '../../ui/table/columns';
import { DataTable } from '../../ui/table/DataTable';
import { Text } from '../../ui/Text';
import { NoPayeesState } from './NoPayeesState';
import { PayeePanel } from './PayeePanel';

export function PayeesPage() {
  const { t, format } = usePresentation();
  const { payeeId } = useParams();
  const [, navigate] = useLocation();
  const query = usePayees();
  const [searchText, setSearchText] = useState('');
  const countryNames = useMemo(() => new Intl.DisplayNames(format.locale, { type: 'region' }), [format.locale]);
  const openPayee = query.data?.find(({ id }) => id === payeeId);
  const columns: Column<Payee>[] = [
    { header: t('payees.fields.name'), width: 15, renderCell: ({ name }) => <Text variant="strong">{name}</Text> },
    { header: t('accounts.account'), width: 18, hideOrder: 3, renderCell: formatDestinationAccount },
    { header: t('payees.fields.bic'), width: 9, hideOrder: 1, renderCell: ({ bic }) => bic },
    {
      header: t('payees.fields.country'),
      width: 9,
      hideOrder: 2,
      renderCell: ({ country }) => countryNames.of(country),
    },
    { header: t('payees.fields.currency'), width: 6, renderCell: ({ currency }) => currency },
  ];

  function renderPayees(payees: Payee[]) {
    if (payees.length === 0) return <NoPayeesState />;
    const rows = searchPayees(payees, searchText);
    return (
      <>
        <Notice icon={Smartphone}>{t('desktop.phoneOnly.payees')}</Notice>
        {rows.length === 0 ? (
          <EmptyState icon={SearchX} title={t('payees.noMatches')} />
        ) : (
          <DataTable
            label={t('common.sections.payees')}
            rows={rows}
            columns={columns}
            getRowId={({ id }) => id}
            openRowId={payeeId}
            onOpenRow={({ id }) => navigate(`/payees/${id}`)}
          />
        )}
      </>
    );
  }

  return (
    <Page
      title={t('common.sections.payees')}
      layout="table"
      actions={
        Boolean(query.data?.length) && (
          <SearchField label={t('payees.search')} value={searchText} onChange={setSearchText} />
        )
      }
      panel={
        openPayee && (
          <PayeePanel
            key={payeeId}
            payee={openPayee}
            countryName={countryNames.of(openPayee.country)}
            onClose={() => navigate('/payees')}
          />
        )
      }
    >
      <QueryState query={query}>{renderPayees}</QueryState>
    </Page>
  );
}
