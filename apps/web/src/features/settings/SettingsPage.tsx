import { useAccounts } from '@bank/client/accounts';
import { listThemeOptions, NOTIFICATION_KEYS, usePreferences, useUpdatePreferences } from '@bank/client/preferences';
import { compactItems, usePresentation } from '@bank/client/presentation';
import { useProfile } from '@bank/client/session';
import { Smartphone } from 'lucide-react';
import { PillGroup, SwitchRow } from '../../ui/Choices';
import { Notice } from '../../ui/Feedback';
import { SelectField } from '../../ui/Fields';
import { Grid, Section, Stack } from '../../ui/Layout';
import { Page } from '../../ui/Page';
import { QueryState } from '../../ui/QueryState';
import { DetailCard, ListCard } from '../../ui/Rows';
import { toAccountOption } from '../accounts/AccountSelect';
import { LanguagePicker } from './LanguagePicker';
import { WidgetSettings } from './WidgetSettings';

export function SettingsPage() {
  const { t, format } = usePresentation();
  const { user, business } = useProfile();
  const { theme, language, notifications, defaultAccountId } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const accountsQuery = useAccounts();
  const profileItems = compactItems([
    { label: t('desktop.settings.signedInAs'), value: user.displayName, note: business.name },
    { label: t('desktop.settings.roles'), value: user.roles.map((role) => t(`settings.roles.${role}`)).join(', ') },
    user.roles.length > 1 && {
      label: t('desktop.settings.approvalLimit'),
      value: format.formatMoney(user.approvalLimit),
    },
  ]);

  return (
    <Page title={t('common.sections.settings')}>
      <Grid gap={32}>
        <Stack gap={32}>
          <Section title={t('settings.homeWidgets')} description={t('desktop.settings.widgetsHint')}>
            <WidgetSettings />
          </Section>
          <Section title={t('settings.theme')}>
            <PillGroup
              label={t('settings.theme')}
              options={listThemeOptions(t)}
              value={theme}
              onChange={(value) => updatePreferences({ theme: value })}
            />
          </Section>
          <Section title={t('settings.language')}>
            <LanguagePicker value={language} onChange={(value) => updatePreferences({ language: value })} />
          </Section>
          <Section title={t('common.sections.payments')}>
            <QueryState query={accountsQuery} isCompact>
              {(accounts) => (
                <SelectField
                  label={t('settings.defaultAccount')}
                  options={[{ value: '', label: t('settings.automaticAccount') }, ...accounts.map(toAccountOption)]}
                  value={defaultAccountId ?? ''}
                  hint={defaultAccountId === null && t('settings.automaticAccountHint')}
                  onChange={(accountId) => updatePreferences({ defaultAccountId: accountId || null })}
                />
              )}
            </QueryState>
          </Section>
        </Stack>
        <Stack gap={32}>
          <Section
            title={t('settings.notificationsTitle')}
            description={t('settings.notificationsIntro', { phone: user.maskedPhone })}
          >
            <ListCard>
              {NOTIFICATION_KEYS.map((key) => (
                <SwitchRow
                  key={key}
                  label={t(`settings.notifications.${key}`)}
                  description={t(`settings.notificationHints.${key}`)}
                  isChecked={notifications[key]}
                  onChange={(isEnabled) => updatePreferences({ notifications: { ...notifications, [key]: isEnabled } })}
                />
              ))}
            </ListCard>
          </Section>
          <Section title={t('desktop.settings.profile')}>
            <DetailCard items={profileItems} />
            <Notice icon={Smartphone}>{t('desktop.phoneOnly.security')}</Notice>
          </Section>
        </Stack>
      </Grid>
    </Page>
  );
}
