import { useRevokeAccess, type RevocationTarget } from '@bank/client/auth';
import { useErrorMessage, useTranslation } from '@bank/client/i18n';
import { useToast } from '@bank/client/session';
import { ConfirmDialog } from '../../ui';

export function RevocationDialog({ target, onClose }: { target: RevocationTarget; onClose: () => void }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const getErrorMessage = useErrorMessage();
  const revocation = useRevokeAccess();
  const { kind, name } = target;

  function handleSuccess(): void {
    onClose();
    showSuccess(t(`settings.security.${kind}.done`));
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t(`settings.security.${kind}.label`, { name })}
      message={t(`settings.security.${kind}.message`)}
      confirmLabel={t(`settings.security.${kind}.action`)}
      isLoading={revocation.isPending}
      error={revocation.error && getErrorMessage(revocation.error)}
      onConfirm={() => revocation.mutate(target, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
