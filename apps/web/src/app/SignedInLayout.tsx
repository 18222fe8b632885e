import { useTranslation } from '@bank/client/i18n';
import { useIsOnline } from '@bank/client/session';
import { useRef } from 'react';
import { SelectionProvider } from '../features/invoices/SelectionContext';
import { Button } from '../ui/Button';
import { OfflineBanner } from './OfflineBanner';
import { Routes } from './Routes';
import { Sidebar } from './Sidebar';
import styles from './SignedInLayout.module.css';

export function SignedInLayout() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const mainRef = useRef<HTMLElement>(null);
  return (
    <div className={styles.layout}>
      <Sidebar>
        <div className={styles.skipLink}>
          <Button variant="primary" onClick={() => mainRef.current?.focus()}>
            {t('desktop.navigation.skip')}
          </Button>
        </div>
      </Sidebar>
      <main ref={mainRef} className={styles.main} tabIndex={-1}>
        <div role="status">{!isOnline && <OfflineBanner />}</div>
        <SelectionProvider>
          <Routes />
        </SelectionProvider>
      </main>
    </div>
  );
}
