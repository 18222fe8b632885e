import { useAccounts } from '@bank/client/accounts';
import { useTranslation } from '@bank/client/i18n';
import { listLanguageOptions, listThemeOptions, usePreferences, useUpdatePreferences } from '@bank/client/preferences';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { ListRow, Panel } from '../../ui';
import { SelectRow } from './SelectRow';

export function PreferencesPanel({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const accounts = useAccounts().data ?? [];
  const accountOptions = [
    { value: null, label: t('settings.automaticAccount'), description: t('settings.automaticAccountHint') },
    ...accounts.map(({ id, name, available }) => ({ value: id, label: name, amount: available })),
  ];
  return (
    <Panel>
      <SelectRow
        icon={SunMoon}
        label={t('settings.theme')}
        options={listThemeOptions(t)}
        value={preferences.theme}
        onChange={(theme) => updatePreferences({ theme })}
        isDisabled={isDisabled}
      />
      <SelectRow
        icon={Globe}
        label={t('settings.language')}
        options={listLanguageOptions(t)}
        value={preferences.language}
        onChange={(language) => updatePreferences({ language })}
        isDisabled={isDisabled}
      />
      <SelectRow<string | null>
        icon={Landmark}
        label={t('settings.defaultAccount')}
        options={accountOptions}
        value={preferences.defaultAccountId}
        onChange={(defaultAccountId) => updatePreferences({ defaultAccountId })}
        isDisabled={isDisabled}
      />
      <ListRow
        icon={Bell}
        title={t('settings.notificationsTitle')}
        hasChevron
        onPress={() => router.push('/settings/notifications')}
      />
    </Panel>
  );
}
