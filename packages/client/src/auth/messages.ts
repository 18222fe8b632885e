import { newPasswordSchema } from '@bank/contract';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@bank/domain';
import * as v from 'valibot';
import { getErrorCode } from '../api';
import { getErrorMessage, type Translate } from '../i18n';

/** Returns null for no error, and for a prompt that the user cancelled. */
export function getSignInErrorMessage(t: Translate, error: unknown): string | null {
  if (!error) return null;
  switch (getErrorCode(error)) {
    case 'SIGNATURE_CANCELLED':
      return null;
    case 'OFFLINE':
    case 'NO_RESPONSE':
    case 'SERVICE_UNAVAILABLE':
    case 'INTERNAL_SERVER_ERROR':
      return t('auth.unreachable');
    case 'DEVICE_KEY_MISSING':
      return t('errors.DEVICE_NOT_LINKED');
    default:
      return getErrorMessage(t, error);
  }
}

export function findNewPasswordError(t: Translate, password: string): string | null {
  if (v.safeParse(newPasswordSchema, password).success) return null;
  return password.length > MAX_PASSWORD_LENGTH
    ? t('auth.passwordTooLong', { max: MAX_PASSWORD_LENGTH })
    : t('auth.passwordTooShort', { min: MIN_PASSWORD_LENGTH });
}
