import { useTranslation } from '@bank/client/i18n';
import { MIN_PASSWORD_LENGTH } from '@bank/domain';
import type { ComponentProps } from 'react';
import { TextField } from '../../ui';
import { credentialInputProps } from './credentialInputProps';

export function NewPasswordField(props: Omit<ComponentProps<typeof TextField>, 'label'>) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      enterKeyHint="go"
      {...credentialInputProps.newPassword}
      {...props}
    />
  );
}
