import { useFormat } from '@bank/client/format';
import { useTranslation } from '@bank/client/i18n';
import type { ScanFlow } from '@bank/client/qrCodes';
import { useProfile, useWriteBlock } from '@bank/client/session';
import Monitor from 'lucide-react-native/icons/monitor';
import { Button, DetailRow, Notice, Panel, Screen, StatusSummary } from '../../ui';

interface LoginConfirmationStepProps {
  flow: ScanFlow;
  browser: string;
  requestedAt: string;
}

export function LoginConfirmationStep({ flow, browser, requestedAt }: LoginConfirmationStepProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { user, business } = useProfile();
  const writeBlock = useWriteBlock({ blocksRootedDevice: true });

  function getButtonProps(decision: 'confirm' | 'decline') {
    return { isLoading: flow.pendingRequest === decision, onPress: () => void flow.decideLogin(decision) };
  }

  const footer = (
    <>
      {flow.errorMessage ? <Notice tone="danger" message={flow.errorMessage} /> : null}
      <Button label={t('common.confirm')} disabledReason={writeBlock} {...getButtonProps('confirm')} />
      <Button label={t('scan.login.decline')} variant="secondary" {...getButtonProps('decline')} />
    </>
  );
  return (
    <Screen title={t('scan.login.title')} footer={footer}>
      <StatusSummary icon={Monitor} title={t('scan.login.question')} />
      <Panel>
        <DetailRow label={t('scan.login.browser')} value={browser} />
        <DetailRow label={t('scan.login.requestedAt')} value={formatDateTime(requestedAt)} />
        <DetailRow label={t('scan.login.user')} value={user.displayName} note={business.name} />
      </Panel>
      <Notice tone="warning" message={t('scan.login.warning')} />
    </Screen>
  );
}
