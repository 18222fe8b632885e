import { useChangePassword } from '@bank/client/auth';
import { useTranslation } from '@bank/client/i18n';
import { useWriteBlock } from '@bank/client/session';
import { Button, navigateBack, Notice, Screen, Text, TextField } from '../../ui';
import { credentialInputProps } from '../auth/credentialInputProps';
import { NewPasswordField } from '../auth/NewPasswordField';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const writeBlock = useWriteBlock();
  const { getFieldProps, isSubmitting, formError, submitForm } = useChangePassword(navigateBack);
  const title = t('settings.password.title');
  const footer = (
    <>
      {formError ? <Notice tone="danger" message={formError} /> : null}
      <Button label={title} isLoading={isSubmitting} disabledReason={writeBlock} onPress={submitForm} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Text color="textMuted">{t('settings.password.intro')}</Text>
      <TextField
        label={t('settings.password.current')}
        {...credentialInputProps.currentPassword}
        {...getFieldProps('currentPassword')}
      />
      <NewPasswordField {...getFieldProps('newPassword')} onSubmitEditing={submitForm} />
    </Screen>
  );
}
