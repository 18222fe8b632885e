import { useSecurityOverview, type RevocationTarget } from '@bank/client/auth';
import { useTranslation } from '@bank/client/i18n';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { ListRow, Panel, QueryView, Screen, Section, Text } from '../../ui';
import { AccessRow } from './AccessRow';
import { RevocationDialog } from './RevocationDialog';

export function SecurityScreen() {
  const { t } = useTranslation();
  const query = useSecurityOverview();
  const [target, setTarget] = useState<RevocationTarget | null>(null);
  return (
    <Screen title={t('settings.security.title')} onRefresh={query.refetch} dataUpdatedAt={query.dataUpdatedAt}>
      <Panel>
        <ListRow
          icon={KeyRound}
          title={t('settings.password.title')}
          hasChevron
          onPress={() => router.push('/settings/password')}
        />
      </Panel>
      <QueryView query={query} skeletonRowCount={3}>
        {({ devices, desktopSessions }) => (
          <>
            <Section title={t('settings.security.devices')}>
              <Panel>
                {devices.map(({ linkedAt, lastSeen, ...device }) => (
                  <AccessRow
                    key={device.id}
                    target={{ kind: 'device', ...device }}
                    createdAt={linkedAt}
                    lastSeen={lastSeen}
                    onRevoke={setTarget}
                  />
                ))}
              </Panel>
            </Section>
            <Section title={t('settings.security.sessions')}>
              <Panel isPadded={desktopSessions.length === 0}>
                {desktopSessions.length === 0 && (
                  <Text variant="secondary" color="textMuted">
                    {t('settings.security.noSessions')}
                  </Text>
                )}
                {desktopSessions.map(({ id, browser, isCurrent, ...times }) => (
                  <AccessRow
                    key={id}
                    target={{ kind: 'session', id, name: browser, isCurrent }}
                    {...times}
                    onRevoke={setTarget}
                  />
                ))}
              </Panel>
            </Section>
          </>
        )}
      </QueryView>
      {target && <RevocationDialog target={target} onClose={() => setTarget(null)} />}
    </Screen>
  );
}
