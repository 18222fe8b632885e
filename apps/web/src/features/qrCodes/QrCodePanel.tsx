import { useFormat } from '@bank/client/format';
import { useErrorMessage, useTranslation } from '@bank/client/i18n';
import type { DisplayedCode } from '@bank/client/qrCodes';
import { CircleAlert, CircleCheck, CircleX, RefreshCw, Smartphone, TimerOff } from 'lucide-react';
import { useLayoutEffect } from 'react';
import { Button, Spinner } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { dismissToast } from '../../ui/toastStore';
import { QrCodeImage } from './QrCodeImage';
import styles from './QrCodePanel.module.css';

const STATUS_ICONS = {
  scanned: Smartphone,
  approved: CircleCheck,
  rejected: CircleX,
  expired: TimerOff,
  error: CircleAlert,
};

function StatusMessage({ status, error }: { status: keyof typeof STATUS_ICONS; error: unknown }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const Icon = STATUS_ICONS[status];
  return (
    <div className={styles.message} role="alert">
      <Icon size={24} />
      <Text as="p" variant="heading">
        {t(`desktop.qr.titles.${status}`)}
      </Text>
      <Text as="p" tone="neutral">
        {status === 'error' ? getErrorMessage(error) : t(`desktop.qr.hints.${status}`)}
      </Text>
    </div>
  );
}

export function QrCodePanel({ qrCode }: { qrCode: DisplayedCode }) {
  const { t } = useTranslation();
  const { formatCountdown } = useFormat();
  const { status, payload, displayCode, secondsLeft, error, refreshCode } = qrCode;
  const isPending = status === 'pending';
  const needsRefresh = status === 'expired' || status === 'rejected' || status === 'error';
  // A toast of the previous page could cover the code.
  useLayoutEffect(() => dismissToast(), []);
  return (
    <div className={styles.panel}>
      <div className={styles.frame}>
        {isPending && payload && <QrCodeImage payload={payload} label={t('desktop.qr.imageLabel')} />}
        {status === 'loading' && (
          <div className={styles.message} role="progressbar" aria-label={t('common.loading')}>
            <Spinner size={24} />
          </div>
        )}
        {!isPending && status !== 'loading' && <StatusMessage status={status} error={error} />}
      </div>
      <div className={styles.manualEntry}>
        {isPending && (
          <>
            <Text variant="caption" tone="neutral">
              {t('desktop.qr.typeCode')}
            </Text>
            <code className={styles.code} translate="no">
              {displayCode}
            </code>
          </>
        )}
      </div>
      <div className={styles.footer}>
        {isPending && (
          <Text role="timer" tone="neutral">
            {t('desktop.qr.validFor', { time: formatCountdown(secondsLeft) })}
          </Text>
        )}
        <Button
          icon={RefreshCw}
          variant={needsRefresh ? 'primary' : 'secondary'}
          isDisabled={status === 'loading'}
          onClick={refreshCode}
        >
          {t('common.refresh')}
        </Button>
      </div>
    </div>
  );
}
