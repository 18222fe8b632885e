import { useSignIn, type SignInMethod } from '@bank/client/auth';
import { spacing } from '@bank/client/design';
import { useTranslation } from '@bank/client/i18n';
import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button, Notice, Screen, TextField } from '../../ui';
import { BrandMark } from '../session/BrandMark';
import { usePendingRoute } from '../session/PendingRouteProvider';
import { RootedWarning } from '../session/RootedWarning';
import { credentialInputProps } from './credentialInputProps';
import { LanguageButton } from './LanguageButton';
import { SignInHeading } from './SignInHeading';
import { SmsCodeScreen } from './SmsCodeScreen';

export function SignInScreen() {
  const { t } = useTranslation();
  const { setScanRequested } = usePendingRoute();
  const { getFieldProps, isLinked, pendingMethod, notice, signIn, smsStep } = useSignIn();
  const passwordRef = useRef<TextInput>(null);
  if (smsStep) return <SmsCodeScreen step={smsStep} />;

  function startSignIn(method: SignInMethod): void {
    setScanRequested(method === 'scan' && isLinked);
    signIn(method);
  }

  function getButtonProps(method: SignInMethod) {
    return { isLoading: pendingMethod === method, onPress: () => startSignIn(method) };
  }

  return (
    <Screen title={t('common.appName')} hasBackButton={false} actions={<LanguageButton />}>
      <View style={styles.mark}>
        <BrandMark size={48} />
      </View>
      <SignInHeading title={t(isLinked ? 'auth.welcomeBack' : 'auth.welcome')} message={t('auth.intro')} />
      <RootedWarning />
      <View style={styles.group}>
        <TextField
          label={t('auth.username')}
          {...credentialInputProps.username}
          {...getFieldProps('username')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <TextField
          ref={passwordRef}
          label={t('auth.password')}
          {...credentialInputProps.currentPassword}
          {...getFieldProps('password')}
          enterKeyHint="go"
          onSubmitEditing={() => startSignIn('password')}
        />
        <Button label={t('auth.signIn')} {...getButtonProps('password')} />
        {notice && <Notice {...notice} />}
        <Button label={t('auth.forgotPassword')} variant="plain" onPress={() => router.push('/set-password')} />
      </View>
      <View style={[styles.group, styles.alternatives]}>
        {isLinked && (
          <Button
            label={t('auth.useDeviceKey')}
            variant="secondary"
            icon={ScanFace}
            {...getButtonProps('device_key')}
          />
        )}
        <Button label={t('auth.scanToSignIn')} variant="secondary" icon={QrCode} {...getButtonProps('scan')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mark: { marginTop: spacing.lg },
  group: { gap: spacing.sm },
  alternatives: { marginTop: 'auto' },
});
