import { useTranslation } from '@bank/client/i18n';
import { useIsOnline, useSignOut } from '@bank/client/session';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import { Button, ListRow, Panel, Screen, Section, Text } from '../../ui';
import { SECTION_LINKS } from '../home/sectionLinks';
import { PreferencesPanel } from './PreferencesPanel';
import { ProfilePanel } from './ProfilePanel';
import { WidgetsPanel } from './WidgetsPanel';

export function SettingsScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const signOut = useSignOut();
  return (
    <Screen isTab title={t('common.sections.settings')}>
      <ProfilePanel />
      <Section title={t('settings.preferences')}>
        {!isOnline && (
          <Text variant="secondary" color="textMuted">
            {t('settings.offlineHint')}
          </Text>
        )}
        <PreferencesPanel isDisabled={!isOnline} />
      </Section>
      <Section title={t('settings.homeWidgets')}>
        <WidgetsPanel isDisabled={!isOnline} />
      </Section>
      <Section title={t('settings.business')}>
        <Panel>
          {SECTION_LINKS.map(({ section, icon }) => (
            <ListRow
              key={section}
              icon={icon}
              title={t(`common.sections.${section}`)}
              hasChevron
              onPress={() => router.push(`/${section}`)}
            />
          ))}
        </Panel>
      </Section>
      <Button label={t('common.signOut')} variant="secondary" icon={LogOut} onPress={() => void signOut()} />
    </Screen>
  );
}
