import { useTranslation } from '@bank/client/i18n';
import { Compass } from 'lucide-react';
import { useEffect } from 'react';
import { Route, Switch } from 'wouter';
import { HomePage } from '../features/home/HomePage';
import { LinkButton } from '../ui/Button';
import { EmptyState, Skeleton } from '../ui/Feedback';
import { Page } from '../ui/Page';
import { createLazyComponent } from './createLazyComponent';
import { ErrorBoundary } from './ErrorBoundary';

const PRELOAD_DELAY_MS = 1000;

const LAZY_ROUTES = Object.entries({
  '/accounts/:accountId?': async () => (await import('../features/accounts/AccountsPage')).AccountsPage,
  '/invoices/:invoiceId?': async () => (await import('../features/invoices/InvoicesPage')).InvoicesPage,
  '/pay/invoices': async () => (await import('../features/payments/PayInvoicesPage')).PayInvoicesPage,
  '/pay/run': async () => (await import('../features/paymentRuns/PaymentRunPage')).PaymentRunPage,
  '/pay/transfer': async () => (await import('../features/payments/TransferPage')).TransferPage,
  '/orders/:orderId': async () => (await import('../features/payments/OrderPage')).OrderPage,
  '/payments/:paymentId?': async () => (await import('../features/payments/PaymentsPage')).PaymentsPage,
  '/approvals/:orderId?': async () => (await import('../features/approvals/ApprovalsPage')).ApprovalsPage,
  '/discounts': async () => (await import('../features/discounts/DiscountsPage')).DiscountsPage,
  '/payees/:payeeId?': async () => (await import('../features/payees/PayeesPage')).PayeesPage,
  '/exports': async () => (await import('../features/exports/ExportsPage')).ExportsPage,
  '/settings': async () => (await import('../features/settings/SettingsPage')).SettingsPage,
}).map(([path, importPage]) => ({ path, LazyPage: createLazyComponent(importPage) }));

export function Routes() {
  const { t } = useTranslation();

  // After the first page has loaded, the others follow, so that navigation is immediate and works offline.
  useEffect(() => {
    const timer = window.setTimeout(() => {
      for (const { LazyPage } of LAZY_ROUTES) LazyPage.preloadComponent();
    }, PRELOAD_DELAY_MS);
    return () => window.clearTimeout(timer);
  }, []);

  const loadingPage = (
    <Page title={t('common.loading')}>
      <Skeleton />
    </Page>
  );

  return (
    <Switch>
      <Route path="/" component={HomePage} />
      {LAZY_ROUTES.map(({ path, LazyPage }) => (
        <Route key={path} path={path}>
          <ErrorBoundary>
            <LazyPage fallback={loadingPage} />
          </ErrorBoundary>
        </Route>
      ))}
      <Route>
        <Page title={t('common.notFound.title')}>
          <EmptyState
            icon={Compass}
            title={t('common.notFound.message')}
            action={<LinkButton href="/">{t('common.notFound.action')}</LinkButton>}
          />
        </Page>
      </Route>
    </Switch>
  );
}
