import { useSmsCode, type SmsStep } from '@bank/client/auth';
import { typography } from '@bank/client/design';
import { useFormat } from '@bank/client/format';
import { useTranslation } from '@bank/client/i18n';
import { SMS_CODE_LENGTH, SMS_CODE_LIFETIME_SECONDS } from '@bank/domain';
import { useEffect } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { Button, fontFamilies, Notice, Screen, Text, TextField } from '../../ui';
import { SignInHeading } from './SignInHeading';

/** A step of its form's route, so that the challenge and the new password never enter navigation state. */
export function SmsCodeScreen({ step }: { step: SmsStep }) {
  const { t } = useTranslation();
  const { formatCountdown } = useFormat();
  const sms = useSmsCode(step);
  const { cancel } = step;

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      cancel();
      return true;
    });
    return () => subscription.remove();
  }, [cancel]);

  const phone = sms.maskedPhone.replaceAll(' ', '\u00a0');
  const sentMessage = t('auth.sms.sent', { phone, length: SMS_CODE_LENGTH, minutes: SMS_CODE_LIFETIME_SECONDS / 60 });
  const confirmButton = (
    <Button
      label={t('common.confirm')}
      isDisabled={!sms.isComplete}
      isLoading={sms.isSubmitting}
      onPress={sms.submitCode}
    />
  );
  return (
    <Screen title={t('auth.sms.title')} onBack={cancel} footer={confirmButton}>
      <SignInHeading title={t('auth.sms.heading')} message={sms.isSmsSent ? sentMessage : null} />
      {!sms.isSmsSent && <Notice tone="warning" message={t('auth.sms.notSent', { phone })} />}
      <TextField
        label={t('auth.sms.code')}
        value={sms.code}
        error={sms.codeError}
        onChangeText={sms.changeCode}
        onSubmitEditing={sms.submitCode}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        style={styles.codeInput}
      />
      {sms.formError ? <Notice tone="danger" message={sms.formError} /> : null}
      {sms.resendSeconds > 0 ? (
        <Text variant="secondary" color="textMuted" align="center" isTabular>
          {t('auth.sms.resendIn', { time: formatCountdown(sms.resendSeconds) })}
        </Text>
      ) : (
        <Button label={t('auth.sms.resend')} variant="secondary" isLoading={sms.isResending} onPress={sms.resendCode} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    fontFamily: fontFamilies.semibold,
    fontSize: typography.figure.fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: 8,
    textAlign: 'center',
  },
});
