import type { SmsChallenge } from '@bank/contract';
import { SMS_CODE_LENGTH } from '@bank/domain';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getErrorCode, useApi } from '../api';
import { useTranslation } from '../i18n';
import { useSecondsLeft, useToast } from '../session';
import { getSignInErrorMessage } from './messages';
import type { SmsConfirmation } from './signInFlows';

export interface SmsStep {
  challenge: SmsChallenge;
  confirmCode: (confirmation: SmsConfirmation) => Promise<void>;
  /** Returns to the form that created the challenge. */
  cancel: () => void;
}

function addResendTime(challenge: SmsChallenge) {
  return { ...challenge, resendAt: Date.now() + challenge.resendAfterSeconds * 1000 };
}

export function useSmsCode(step: SmsStep) {
  const { t } = useTranslation();
  const api = useApi();
  const toast = useToast();
  const [challenge, setChallenge] = useState(() => addResendTime(step.challenge));
  const [code, setCode] = useState('');
  const resendSeconds = useSecondsLeft(challenge.resendAt);
  const { challengeId } = challenge;

  const confirmation = useMutation({ mutationFn: (smsCode: string) => step.confirmCode({ challengeId, smsCode }) });
  const resend = useMutation(
    api.auth.resendSmsCode.mutationOptions({
      onMutate: confirmation.reset,
      onSuccess(nextChallenge) {
        setChallenge(addResendTime(nextChallenge));
        setCode('');
        if (nextChallenge.isSmsSent) toast.showSuccess(t('auth.sms.resent'));
      },
      onError(error) {
        if (getErrorCode(error) !== 'SMS_CODE_EXPIRED') return;
        toast.showInfo(t('auth.sms.startAgain'));
        step.cancel();
      },
    }),
  );

  function submitCode(): void {
    if (code.length !== SMS_CODE_LENGTH || confirmation.isPending) return;
    resend.reset();
    confirmation.mutate(code);
  }

  /** Accepts pasted text such as "123 456". */
  function changeCode(text: string): void {
    setCode(text.normalize('NFKC').replace(/\D/g, '').slice(0, SMS_CODE_LENGTH));
    if (confirmation.isError) confirmation.reset();
  }

  const error = confirmation.error ?? resend.error;
  const errorMessage = getSignInErrorMessage(t, error);
  const isCodeError = ['INVALID_SMS_CODE', 'SMS_CODE_EXPIRED'].includes(getErrorCode(error));
  return {
    maskedPhone: challenge.maskedPhone,
    isSmsSent: challenge.isSmsSent,
    code,
    changeCode,
    isComplete: code.length === SMS_CODE_LENGTH,
    submitCode,
    isSubmitting: confirmation.isPending || confirmation.isSuccess,
    codeError: isCodeError ? errorMessage : null,
    formError: isCodeError ? null : errorMessage,
    resendSeconds,
    resendCode: () => resend.mutate({ challengeId }),
    isResending: resend.isPending,
  };
}
