import { useTranslation } from '@bank/client/i18n';
import { useIsOnline } from '@bank/client/session';
import { WifiOff } from 'lucide-react';
import { useRef } from 'react';
import { Button } from '../ui/Button';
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
        <div role="status">
          {!isOnline && (
            <p className={styles.offlineBanner}>
              <WifiOff size={16} />
              {t('desktop.states.offlineBanner')}
            </p>
          )}
        </div>
        <Routes />
      </main>
    </div>
  );
}
