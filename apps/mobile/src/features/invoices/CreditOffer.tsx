import { useCreditOffer } from '@bank/client/invoices';
import type { InvoiceDetail } from '@bank/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice } from '../../ui';

export function CreditOffer({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const offer = useCreditOffer(invoice);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!offer) return null;
  // Whatever blocks this also blocks Pay, which shows the reason.
  const canApply = offer.blockReason === null && !offer.isApplying;
  const action = { label: offer.actionLabel, onPress: () => setIsConfirming(true) };
  return (
    <>
      <Notice tone="positive" message={offer.message} action={canApply ? action : null} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('invoices.credit.title')}
        message={offer.confirmation}
        confirmLabel={offer.actionLabel}
        onConfirm={() => {
          setIsConfirming(false);
          offer.applyCredit();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
