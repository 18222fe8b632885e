import { useTranslation } from '@bank/client/i18n';
import { useSession } from '@bank/client/session';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState, Screen } from '../../ui';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const startHref = useSession().status === 'signed_in' ? '/' : '/sign-in';
  return (
    <Screen title={t('common.appName')} hasBackButton={false}>
      <EmptyState
        icon={SearchX}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: () => router.dismissTo(startHref) }}
      />
    </Screen>
  );
}
