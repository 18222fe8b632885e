import { useTranslation } from '@bank/client/i18n';
import { NOTIFICATION_KEYS, usePreferences, useUpdatePreferences } from '@bank/client/preferences';
import { useIsOnline, useProfile } from '@bank/client/session';
import { Panel, Screen, SwitchRow, Text } from '../../ui';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const { user } = useProfile();
  const isOnline = useIsOnline();
  const { notifications } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <Screen title={t('settings.notificationsTitle')}>
      <Text color="textMuted">
        {isOnline ? t('settings.notificationsIntro', { phone: user.maskedPhone }) : t('settings.offlineHint')}
      </Text>
      <Panel>
        {NOTIFICATION_KEYS.map((key) => (
          <SwitchRow
            key={key}
            title={t(`settings.notifications.${key}`)}
            subtitle={t(`settings.notificationHints.${key}`)}
            value={notifications[key]}
            isDisabled={!isOnline}
            onChange={(isEnabled) => updatePreferences({ notifications: { ...notifications, [key]: isEnabled } })}
          />
        ))}
      </Panel>
      <Text variant="secondary" color="textMuted">
        {t('settings.notificationsNote')}
      </Text>
    </Screen>
  );
}
