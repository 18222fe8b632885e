import { useErrorMessage } from '@bank/client/i18n';
import type { InvoiceView } from '@bank/client/invoices';
import { usePaymentBlock } from '@bank/client/payments';
import { useWriteBlock } from '@bank/client/session';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, DisabledReason } from '../../ui';

export function InvoiceActions({ invoiceId, view }: { invoiceId: string; view: InvoiceView }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const queryBlock = useWriteBlock();
  const paymentBlock = usePaymentBlock() ?? (view.blockCode && getErrorMessage(view.blockCode));
  const blockReason = queryBlock ?? (view.isUnpaid ? paymentBlock : null);
  return (
    <>
      <DisabledReason reason={blockReason} />
      <ButtonRow>
        <Button
          label={t('invoices.actions.query')}
          variant="secondary"
          isDisabled={queryBlock !== null}
          onPress={() => router.push(`/invoices/${invoiceId}/query`)}
        />
        {view.isUnpaid && (
          <Button
            label={t('invoices.actions.pay')}
            isDisabled={paymentBlock !== null}
            onPress={() => router.push(`/pay/invoices?ids=${invoiceId}`)}
          />
        )}
      </ButtonRow>
    </>
  );
}
