import type { RevocationTarget } from '@bank/client/auth';
import { useFormat } from '@bank/client/format';
import { useTranslation } from '@bank/client/i18n';
import { useIsOnline } from '@bank/client/session';
import CircleX from 'lucide-react-native/icons/circle-x';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { IconButton, ListRow, Text } from '../../ui';

interface AccessRowProps {
  target: RevocationTarget;
  createdAt: string;
  lastSeen: string;
  onRevoke: (target: RevocationTarget) => void;
}

/** A linked phone or a desktop session. */
export function AccessRow({ target, createdAt, lastSeen, onRevoke }: AccessRowProps) {
  const { t } = useTranslation();
  const { formatRecentTime, formatDateTime } = useFormat();
  const isOnline = useIsOnline();
  const { kind, name, isCurrent } = target;
  return (
    <ListRow
      icon={kind === 'device' ? Smartphone : Monitor}
      title={name}
      subtitle={
        isCurrent
          ? t('settings.security.thisPhone')
          : t('settings.security.lastSeen', { time: formatRecentTime(lastSeen) })
      }
      trailingControl={
        <IconButton
          icon={CircleX}
          label={t(`settings.security.${kind}.label`, { name })}
          isDisabled={!isOnline}
          onPress={() => onRevoke(target)}
        />
      }
    >
      <Text variant="caption" color="textMuted">
        {t(`settings.security.${kind}.since`, { time: formatDateTime(createdAt) })}
      </Text>
    </ListRow>
  );
}
