import { useLanguage, useTranslation } from '@bank/client/i18n';
import { useLoginCode } from '@bank/client/qrCodes';
import { useSession, useSetLanguage } from '@bank/client/session';
import { IDLE_TIMEOUT_SECONDS } from '@bank/domain';
import { useEffect } from 'react';
import { Notice } from '../../ui/Feedback';
import { Inline } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useDocumentTitle } from '../../ui/useDocumentTitle';
import { QrCodePanel } from '../qrCodes/QrCodePanel';
import { LanguagePicker } from '../settings/LanguagePicker';
import styles from './SignInPage.module.css';

export function SignInPage({ onScanned }: { onScanned: () => void }) {
  const { t } = useTranslation();
  const { endReason } = useSession();
  const language = useLanguage();
  const setLanguage = useSetLanguage();
  const qrCode = useLoginCode();
  useDocumentTitle(t('desktop.signIn.documentTitle'));

  useEffect(() => {
    if (qrCode.status === 'scanned') onScanned();
  }, [qrCode.status, onScanned]);

  return (
    <div className={styles.page}>
      <header>
        <Inline gap={16} justify="space-between">
          <Inline gap={12}>
            <img src="/icon.svg" alt="" width={32} height={32} />
            <Text variant="heading">{t('common.appName')}</Text>
          </Inline>
          <LanguagePicker value={language} onChange={setLanguage} />
        </Inline>
      </header>
      <main className={styles.main}>
        <div className={styles.instructions}>
          {endReason && (
            <div role="status">
              <Notice tone={endReason === 'signed_out' ? 'neutral' : 'warning'}>
                {t(`desktop.signIn.endReasons.${endReason}`, { minutes: IDLE_TIMEOUT_SECONDS / 60 })}
              </Notice>
            </div>
          )}
          <Text as="h1" variant="figure">
            {t('desktop.signIn.title')}
          </Text>
          <ol className={styles.steps}>
            <li>{t('desktop.signIn.steps.open')}</li>
            <li>{t('desktop.signIn.steps.scan', { scan: t('auth.scanToSignIn') })}</li>
            <li>{t('desktop.signIn.steps.confirm', { confirm: t('common.confirm') })}</li>
          </ol>
          <div className={styles.notes}>
            <p>{t('desktop.signIn.firstTime')}</p>
          </div>
        </div>
        <div className={styles.code}>
          <QrCodePanel qrCode={qrCode} />
        </div>
      </main>
    </div>
  );
}
