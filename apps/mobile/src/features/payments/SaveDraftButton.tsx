import { useTranslation } from '@bank/client/i18n';
import { usePaymentBlock, useSaveDraft, type Order } from '@bank/client/payments';
import { Button } from '../../ui';
import { openDrafts } from './navigation';

export function SaveDraftButton({ order, variant = 'secondary' }: { order: Order; variant?: 'primary' | 'secondary' }) {
  const { t } = useTranslation();
  const saveMutation = useSaveDraft();
  const isBlocked = usePaymentBlock() !== null;
  return (
    <Button
      label={t('payments.actions.saveDraft')}
      variant={variant}
      isDisabled={isBlocked}
      isLoading={saveMutation.isPending}
      onPress={() => saveMutation.mutate(order, { onSuccess: openDrafts })}
    />
  );
}
