import { useTranslation } from '@bank/client/i18n';
import MonitorCheck from 'lucide-react-native/icons/monitor-check';
import MonitorX from 'lucide-react-native/icons/monitor-x';
import { Button, navigateBack, Screen, StatusSummary } from '../../ui';

const resultAppearances = {
  signed_in: { icon: MonitorCheck, tone: 'positive' },
  declined: { icon: MonitorX, tone: 'neutral' },
} as const;

export function LoginResultStep({ result }: { result: keyof typeof resultAppearances }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('scan.login.title')} footer={<Button label={t('common.done')} onPress={navigateBack} />}>
      <StatusSummary
        {...resultAppearances[result]}
        title={t(`scan.${result}.title`)}
        message={t(`scan.${result}.message`)}
      />
    </Screen>
  );
}
