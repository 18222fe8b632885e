import { useTranslation } from '@bank/client/i18n';
import { getPaymentActions, useOrderPayments, useOrderTemplate } from '@bank/client/payments';
import { useProfile } from '@bank/client/session';
import { useParams } from 'wouter';
import { Page } from '../../ui/Page';
import { QueryState } from '../../ui/QueryState';
import { DraftActions } from './DraftActions';
import { DraftReview } from './DraftReview';
import { OrderResult } from './OrderResult';

/** Shows a draft with its signing code, then follows the order once the phone has signed it. */
export function OrderPage() {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { orderId } = useParams<{ orderId: string }>();
  const { query, draft } = useOrderTemplate(orderId);
  const paymentsQuery = useOrderPayments(orderId);
  const ownDraft = query.data && getPaymentActions(query.data, user).canEditDraft ? draft : null;
  return (
    <Page
      title={t(ownDraft || !query.data ? 'payments.review.title' : 'payments.result.title')}
      actions={ownDraft && <DraftActions draft={ownDraft} />}
    >
      <QueryState query={query}>
        {(firstPayment) =>
          ownDraft ? (
            <DraftReview draft={ownDraft} />
          ) : (
            <QueryState query={paymentsQuery}>
              {(payments) => <OrderResult firstPayment={firstPayment} payments={payments} />}
            </QueryState>
          )
        }
      </QueryState>
    </Page>
  );
}
