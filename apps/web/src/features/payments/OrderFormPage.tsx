import { useAccounts } from '@bank/client/accounts';
import { useTranslation } from '@bank/client/i18n';
import { useOrderTemplate, type OrderTemplate } from '@bank/client/payments';
import { useProfile } from '@bank/client/session';
import { Lock } from 'lucide-react';
import type { ReactNode } from 'react';
import { Redirect, useSearchParams } from 'wouter';
import { LinkButton } from '../../ui/Button';
import { EmptyState } from '../../ui/Feedback';
import { Page } from '../../ui/Page';
import { QueryState } from '../../ui/QueryState';

interface OrderFormPageProps {
  title: string;
  cancelPath: string;
  children: (template: OrderTemplate | null, searchParams: URLSearchParams) => ReactNode;
}

/** Loads the accounts and the payment in the `templateId` parameter first, because a form reads its options only once. */
export function OrderFormPage({ title, cancelPath, children }: OrderFormPageProps) {
  const { t } = useTranslation();
  const { user } = useProfile();
  const accountsQuery = useAccounts();
  const [searchParams] = useSearchParams();
  const templateId = searchParams.get('templateId') ?? undefined;
  const { query, template } = useOrderTemplate(templateId);

  function renderContent() {
    if (!user.roles.includes('payer')) return <EmptyState icon={Lock} title={t('errors.roleRequired.payer')} />;
    if (!templateId) return children(null, searchParams);
    return (
      <QueryState query={query}>
        {({ orderId }) =>
          template ? children(template, searchParams) : <Redirect to={`/orders/${orderId}`} replace />
        }
      </QueryState>
    );
  }

  return (
    <Page
      title={title}
      actions={
        <LinkButton href={templateId ? `/payments/${templateId}` : cancelPath} variant="plain">
          {t('common.cancel')}
        </LinkButton>
      }
    >
      <QueryState key={searchParams.toString()} query={accountsQuery}>
        {renderContent}
      </QueryState>
    </Page>
  );
}
