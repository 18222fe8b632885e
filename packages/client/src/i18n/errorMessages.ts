import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode, getErrorData } from '../api';
import type { Translate } from './createI18n';

/** `error` is a thrown value, or an error code of the API, the client or the domain. */
export function getErrorMessage(t: Translate, error: unknown): string {
  const code = typeof error === 'string' ? error : getErrorCode(error);
  const { retryAfterSeconds } = getErrorData(error);
  if (code === 'SIGN_IN_LOCKED' && retryAfterSeconds !== undefined) {
    return t('errors.signInLockedFor', { count: Math.ceil(retryAfterSeconds / 60) });
  }
  return t(`errors.${code}`, { defaultValue: t('errors.UNEXPECTED') });
}

export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => getErrorMessage(t, error), [t]);
}
