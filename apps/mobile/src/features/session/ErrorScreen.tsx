import { useTranslation } from '@bank/client/i18n';
import { useSession, useSignOut } from '@bank/client/session';
import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button, EmptyState, Screen } from '../../ui';

/** Offers sign-out because it erases the cache, which may hold the data that caused the error. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const isSignedIn = useSession().status === 'signed_in';
  const footer = (
    <>
      <Button label={t('common.retry')} onPress={() => void retry()} />
      {isSignedIn && (
        <Button label={t('common.signOut')} variant="secondary" onPress={() => void signOut().then(retry)} />
      )}
    </>
  );
  return (
    <Screen title={t('common.appName')} hasBackButton={false} footer={footer}>
      <EmptyState icon={CircleAlert} title={t('common.crash.title')} message={t('common.crash.message')} />
    </Screen>
  );
}
