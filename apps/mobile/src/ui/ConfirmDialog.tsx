import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** A toast is drawn below an open dialog, so a failure is shown here. */
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({ isOpen, title, message, error, onCancel, ...props }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button
        label={props.confirmLabel}
        variant={props.isDestructive ? 'danger' : 'primary'}
        isLoading={props.isLoading}
        onPress={props.onConfirm}
      />
      <Button label={props.cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
    </>
  );
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onCancel} footer={buttons}>
      <Text color="textMuted">{message}</Text>
      {error ? <Notice tone="danger" message={error} /> : null}
    </Sheet>
  );
}
