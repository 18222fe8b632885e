import { useMutation } from '@tanstack/react-query';
import { getErrorCode, useApi } from '../api';
import { getErrorMessage, useTranslation } from '../i18n';
import { useToast } from '../session';
import { findNewPasswordError } from './messages';
import { useCredentialForm } from './useCredentialForm';

export function useChangePassword(onChanged: () => void) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const mutation = useMutation(
    useApi().auth.changePassword.mutationOptions({ onSuccess: () => showSuccess(t('settings.password.changed')) }),
  );
  const isPasswordWrong = getErrorCode(mutation.error) === 'INVALID_CREDENTIALS';

  function findCurrentPasswordError(password: string): string | null {
    if (!password) return t('auth.passwordRequired');
    return isPasswordWrong && password === mutation.variables?.currentPassword ? t('settings.password.wrong') : null;
  }

  const form = useCredentialForm({ currentPassword: '', newPassword: '' }, (values) => ({
    currentPassword: findCurrentPasswordError(values.currentPassword),
    newPassword: findNewPasswordError(t, values.newPassword),
  }));
  return {
    getFieldProps: form.getFieldProps,
    isSubmitting: mutation.isPending,
    formError: mutation.error && !isPasswordWrong ? getErrorMessage(t, mutation.error) : null,
    submitForm: () => {
      if (form.validateFields() && !mutation.isPending) mutation.mutate(form.values, { onSuccess: () => onChanged() });
    },
  };
}
