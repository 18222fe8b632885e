import { useFileDownload } from '@bank/client/exports';
import { useTranslation } from '@bank/client/i18n';
import { getPaymentActions, useOrderPayments } from '@bank/client/payments';
import { useProfile } from '@bank/client/session';
import type { PaymentDetail } from '@bank/contract';
import { Download, QrCode } from 'lucide-react';
import { Button, DisabledReason, LinkButton } from '../../ui/Button';
import { Inline } from '../../ui/Layout';
import { DraftActions } from './DraftActions';
import { getFormPath } from './paths';

export function PaymentActions({ payment }: { payment: PaymentDetail }) {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { startDownload, isDownloading, blockReason } = useFileDownload();
  const { id: paymentId, orderId, status, instruction } = payment;
  const paymentCount = useOrderPayments(orderId).data?.length ?? 1;
  const actions = getPaymentActions(payment, user);
  return (
    <Inline>
      {actions.canEditDraft && instruction && (
        <>
          <LinkButton href={`/orders/${orderId}`} variant="primary">
            {t('payments.actions.review')}
          </LinkButton>
          <DraftActions draft={{ orderId, instruction }} />
        </>
      )}
      {status === 'draft' && !actions.canEditDraft && <DisabledReason reason={t('errors.NOT_DRAFT_CREATOR')} />}
      {status === 'pending_approval' && (
        <LinkButton href={`/approvals/${orderId}`} variant="primary" icon={QrCode}>
          {t('desktop.approvals.showCode')}
        </LinkButton>
      )}
      {actions.canStartAgain && instruction && (
        <LinkButton href={getFormPath(paymentId, instruction)} variant="primary">
          {t('payments.actions.startAgain')}
        </LinkButton>
      )}
      {paymentCount > 1 && <LinkButton href={`/orders/${orderId}`}>{t('payments.actions.viewRun')}</LinkButton>}
      {actions.hasRemittanceAdvice && (
        <>
          <Button
            icon={Download}
            isPending={isDownloading}
            isDisabled={blockReason !== null}
            onClick={() => startDownload((download) => download('downloadRemittanceAdvice', { paymentId }))}
          >
            {t('payments.actions.remittanceAdvice')}
          </Button>
          <DisabledReason reason={blockReason} />
        </>
      )}
      {actions.canCancel && <DisabledReason reason={t('desktop.phoneOnly.cancel')} />}
    </Inline>
  );
}
