import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from '../i18n';
import { useIsOnline, useToast } from '../session';
import { useClearOrderForm } from './useOrderFields';
import { useOrderSubmitter } from './useOrderSubmitter';

const RESOLVE_INTERVAL_MS = 3000;

/** Resolves a submission whose response was lost, in this session or an earlier one. Mount it once after sign-in. */
export function useSubmissionRecovery(onAccepted: (orderId: string) => void): void {
  const { t } = useTranslation();
  const { submitter, status } = useOrderSubmitter();
  const clearOrderForm = useClearOrderForm();
  const { showInfo } = useToast();
  const isOnline = useIsOnline();

  const resolveAttempt = useEffectEvent(async () => {
    const resolution = await submitter.resolveAttempt();
    if (resolution?.isAccepted) {
      clearOrderForm();
      onAccepted(resolution.orderId);
    } else if (resolution) showInfo(t('payments.submission.notReceived'));
  });

  useEffect(() => {
    if (status !== 'unresolved' || !isOnline) return;
    void resolveAttempt();
    const timer = setInterval(() => void resolveAttempt(), RESOLVE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [status, isOnline]);
}
