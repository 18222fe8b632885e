import { useHome } from '@bank/client/home';
import { useVisibleWidgetKeys } from '@bank/client/preferences';
import { useProfile } from '@bank/client/session';
import { router } from 'expo-router';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useTranslation } from 'react-i18next';
import { IconButton, QueryView, Screen } from '../../ui';
import { RootedWarning } from '../session/RootedWarning';
import { HomeHeadline } from './HomeHeadline';
import { HomeShortcuts } from './HomeShortcuts';
import { HomeWidget } from './HomeWidget';

export function HomeScreen() {
  const { t } = useTranslation();
  const { business } = useProfile();
  const widgetKeys = useVisibleWidgetKeys();
  const home = useHome();
  return (
    <Screen
      isTab
      title={business.name}
      actions={<IconButton icon={ScanQrCode} label={t('home.scan')} isFilled onPress={() => router.push('/scan')} />}
      onRefresh={home.refetchAll}
      dataUpdatedAt={home.dataUpdatedAt}
    >
      <RootedWarning />
      <QueryView query={{ ...home.widgetQueries.invoices, refetch: home.refetchAll }} skeletonRowCount={2}>
        {() => <HomeHeadline home={home} />}
      </QueryView>
      <HomeShortcuts />
      {widgetKeys.map((key) => (
        <HomeWidget key={key} widgetKey={key} content={home.widgets[key]} hasError={home.widgetQueries[key].isError} />
      ))}
    </Screen>
  );
}
