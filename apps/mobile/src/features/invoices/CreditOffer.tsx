import { useCreditOffer } from '@bank/client/invoices';
import type { InvoiceSummary } from '@bank/contract';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Notice } from '../../ui';

export const CreditOffer = memo(function CreditOffer({ invoice }: { invoice: InvoiceSummary }) {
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
        confirmLabel={offer.confirmLabel}
        onConfirm={() => {
          setIsConfirming(false);
          offer.applyCredit();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
});
