import { useTranslation } from '@bank/client/i18n';
import { X } from 'lucide-react';
import { useEffect, useId, useState, type ReactNode } from 'react';
import { IconButton } from './Button';
import styles from './Page.module.css';
import { Text } from './Text';
import { useDocumentTitle } from './useDocumentTitle';

interface PageProps {
  title: string;
  /** With "table", the DataTable among the children fills the remaining height. */
  layout?: 'table';
  actions?: ReactNode;
  panel?: ReactNode;
  children: ReactNode;
}

/** Moves the focus to the heading on mount, so that a screen reader announces it and Tab continues from there. */
function useFocusedHeadingId(): string {
  const headingId = useId();
  useEffect(() => document.getElementById(headingId)?.focus(), [headingId]);
  return headingId;
}

function PageContent({ title, layout, actions, children }: Omit<PageProps, 'panel'>) {
  const headingId = useFocusedHeadingId();
  useDocumentTitle(title);
  return (
    <div className={styles.page}>
      <div className={styles.content} data-layout={layout}>
        <header className={styles.header}>
          <Text as="h1" id={headingId} variant="title" tabIndex={-1}>
            {title}
          </Text>
          {actions}
        </header>
        {children}
      </div>
    </div>
  );
}

export function Page({ panel, ...contentProps }: PageProps) {
  return (
    <div className={styles.frame}>
      <PageContent {...contentProps} />
      {panel}
    </div>
  );
}

export function SidePanel({ title, onClose, children }: { title: string; onClose: () => void; children: ReactNode }) {
  const { t } = useTranslation();
  const [opener] = useState(document.activeElement);
  const headingId = useFocusedHeadingId();

  useEffect(
    () => () => {
      if (document.activeElement !== document.body) return;
      const hasOpener = opener instanceof HTMLElement && opener.isConnected && opener !== document.body;
      (hasOpener ? opener : document.querySelector('h1'))?.focus();
    },
    [opener],
  );

  // The focus may be in the table, or on the body after the focused button has been removed.
  useEffect(() => {
    function closeOnEscape({ key }: KeyboardEvent): void {
      if (key === 'Escape' && !document.querySelector('dialog[open]')) onClose();
    }

    window.addEventListener('keydown', closeOnEscape);
    return () => window.removeEventListener('keydown', closeOnEscape);
  }, [onClose]);

  return (
    <section className={styles.panel} aria-labelledby={headingId}>
      <div className={styles.panelHeader}>
        <Text as="h2" id={headingId} variant="title" tabIndex={-1}>
          {title}
        </Text>
        <IconButton icon={X} label={t('common.close')} onClick={onClose} />
      </div>
      <div className={styles.panelBody} tabIndex={0}>
        {children}
      </div>
    </section>
  );
}
