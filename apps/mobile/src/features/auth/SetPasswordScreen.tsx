import { usePasswordSetup } from '@bank/client/auth';
import { spacing } from '@bank/client/design';
import { useTranslation } from '@bank/client/i18n';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, Screen, Text, TextField } from '../../ui';
import { credentialInputProps } from './credentialInputProps';
import { NewPasswordField } from './NewPasswordField';
import { SmsCodeScreen } from './SmsCodeScreen';

export function SetPasswordScreen() {
  const { t } = useTranslation();
  const { getFieldProps, isSubmitting, formError, submitForm, smsStep } = usePasswordSetup();
  if (smsStep) return <SmsCodeScreen step={smsStep} />;

  const footer = (
    <>
      {formError ? <Notice tone="danger" message={formError} /> : null}
      <Button label={t('common.continue')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Screen title={t('auth.setup.title')} onBack={() => router.dismissTo('/sign-in')} footer={footer}>
      <Text color="textMuted">{t('auth.setup.intro')}</Text>
      <View style={styles.fields}>
        <TextField label={t('auth.username')} {...credentialInputProps.username} {...getFieldProps('username')} />
        <TextField
          label={t('auth.setup.code')}
          autoComplete="off"
          inputMode="numeric"
          {...getFieldProps('setupCode')}
        />
        <NewPasswordField {...getFieldProps('newPassword')} onSubmitEditing={submitForm} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.sm, marginTop: spacing.sm } });
