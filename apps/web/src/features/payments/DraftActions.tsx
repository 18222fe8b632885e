import { useDiscardDraft, type Order } from '@bank/client/payments';
import { useTranslation } from '@bank/client/i18n';
import { useState } from 'react';
import { useLocation } from 'wouter';
import { Button, LinkButton } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';
import { getFormPath } from './paths';

export function DraftActions({ draft: { orderId, instruction } }: { draft: Order }) {
  const { t } = useTranslation();
  const [, navigate] = useLocation();
  const discardDraft = useDiscardDraft();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);
  const showDrafts = () => navigate('/payments?filter=drafts', { replace: true });
  return (
    <>
      <LinkButton href={getFormPath(orderId, instruction)}>{t('payments.actions.editDraft')}</LinkButton>
      <Button variant="danger" onClick={() => setIsConfirming(true)}>
        {t('payments.actions.discardDraft')}
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title={t('payments.drafts.discardQuestion')}
          message={t('payments.stateDescriptions.draft')}
          confirmLabel={t('payments.actions.discardDraft')}
          cancelLabel={t('payments.drafts.keep')}
          isPending={discardDraft.isPending}
          onConfirm={() => discardDraft.mutate({ orderId }, { onSuccess: showDrafts, onError: closeDialog })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
