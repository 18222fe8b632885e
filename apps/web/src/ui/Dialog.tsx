import { useTranslation } from '@bank/client/i18n';
import { X } from 'lucide-react';
import { useId, useLayoutEffect, useRef, useState, type ReactNode, type SyntheticEvent } from 'react';
import { Button, IconButton } from './Button';
import styles from './Dialog.module.css';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog that is open while it is mounted. */
function Dialog({ title, onClose, children }: DialogProps) {
  const { t } = useTranslation();
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);

  // Closing before the element is removed makes the browser restore the focus.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    if (!dialog) return;
    dialog.showModal();
    (
      dialog.querySelector<HTMLElement>('input:checked') ?? dialog.querySelector<HTMLElement>('input, textarea')
    )?.focus();
    return () => dialog.close();
  }, []);

  /** The owner decides whether the dialog closes, and a side panel around it stays open. */
  function requestClose(event: SyntheticEvent): void {
    event.preventDefault();
    event.stopPropagation();
    onClose();
  }

  return (
    <dialog
      ref={dialogRef}
      className={styles.dialog}
      aria-labelledby={titleId}
      onCancel={requestClose}
      onKeyDown={(event) => {
        if (event.key === 'Escape') requestClose(event);
      }}
    >
      <div className={styles.header}>
        <Text as="h2" id={titleId} variant="title">
          {title}
        </Text>
        <IconButton icon={X} label={t('common.close')} onClick={onClose} />
      </div>
      {children}
    </dialog>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isPending?: boolean;
  onConfirm: () => void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel,
  isPending,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialogProps}>
      <Stack gap={24}>
        <p>{message}</p>
        <Inline justify="end">
          <Button onClick={dialogProps.onClose}>{cancelLabel ?? t('common.cancel')}</Button>
          <Button variant="primary" isPending={isPending} onClick={onConfirm}>
            {confirmLabel}
          </Button>
        </Inline>
      </Stack>
    </Dialog>
  );
}

export function DiscardDialog(props: Pick<ConfirmDialogProps, 'onConfirm' | 'onClose'>) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...props}
      title={t('ui.discard.title')}
      message={t('ui.discard.message')}
      confirmLabel={t('ui.discard.confirm')}
      cancelLabel={t('ui.discard.cancel')}
    />
  );
}

/** Asks before typed text is discarded. */
export function FormDialog({ hasChanges, onClose, ...dialogProps }: DialogProps & { hasChanges: boolean }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Dialog {...dialogProps} onClose={hasChanges ? () => setIsConfirming(true) : onClose} />
      {isConfirming && <DiscardDialog onConfirm={onClose} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
