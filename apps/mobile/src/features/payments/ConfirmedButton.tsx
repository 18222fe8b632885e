import { useTranslation } from '@bank/client/i18n';
import { useState } from 'react';
import { Button, ConfirmDialog } from '../../ui';

interface ConfirmedButtonProps {
  label: string;
  question: string;
  message: string;
  disabledReason: string | null;
  isLoading: boolean;
  onConfirm: () => void;
}

/** A destructive action that asks first. The dialog closes before the request, so that its toast is visible. */
export function ConfirmedButton({ question, message, onConfirm, ...buttonProps }: ConfirmedButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button {...buttonProps} variant="danger" onPress={() => setIsOpen(true)} />
      <ConfirmDialog
        isOpen={isOpen}
        isDestructive
        title={question}
        message={message}
        confirmLabel={buttonProps.label}
        cancelLabel={t('payments.cancel.keep')}
        onConfirm={() => {
          setIsOpen(false);
          onConfirm();
        }}
        onCancel={() => setIsOpen(false)}
      />
    </>
  );
}
