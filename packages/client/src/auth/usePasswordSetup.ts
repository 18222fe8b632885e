import { useMutation } from '@tanstack/react-query';
import { getErrorCode, useApi } from '../api';
import { useLanguage, useTranslation } from '../i18n';
import { findNewPasswordError, getSignInErrorMessage } from './messages';
import { useCredentialForm } from './useCredentialForm';
import { usePhoneClient } from './usePhoneClient';
import type { SmsStep } from './useSmsCode';

export function usePasswordSetup() {
  const { t } = useTranslation();
  const language = useLanguage();
  const client = usePhoneClient();
  const mutation = useMutation(useApi().auth.startPasswordSetup.mutationOptions());
  const form = useCredentialForm({ username: '', setupCode: '', newPassword: '' }, (values) => ({
    username: values.username.trim() ? null : t('auth.usernameRequired'),
    setupCode: values.setupCode.trim() ? null : t('auth.setup.codeRequired'),
    newPassword: findNewPasswordError(t, values.newPassword),
  }));
  const { username, setupCode, newPassword } = form.values;

  const smsStep: SmsStep | undefined = mutation.data && {
    challenge: mutation.data,
    confirmCode: (confirmation) => client.completePasswordSetup(confirmation, newPassword),
    cancel: mutation.reset,
  };
  const isCodeInvalid = getErrorCode(mutation.error) === 'INVALID_CREDENTIALS';
  return {
    getFieldProps: form.getFieldProps,
    isSubmitting: mutation.isPending,
    formError: isCodeInvalid ? t('auth.setup.invalidCode') : getSignInErrorMessage(t, mutation.error),
    submitForm: () => {
      if (form.validateFields() && !mutation.isPending) mutation.mutate({ username, setupCode, language });
    },
    smsStep,
  };
}
