import { radii, sizes, spacing } from '@bank/client/design';
import { useFormat } from '@bank/client/format';
import { useTranslation } from '@bank/client/i18n';
import { useProfile } from '@bank/client/session';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { createStylesHook, ListRow, Panel, StatusChip, Text } from '../../ui';

function getInitials(displayName: string): string {
  const [firstInitial = '', ...otherInitials] = displayName.split(/\s+/).map(([initial]) => initial);
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}

export function ProfilePanel() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { user, business } = useProfile();
  // The limit has an effect only for a user with both roles.
  const hasLimit = user.roles.includes('payer') && user.roles.includes('approver');
  return (
    <Panel>
      <View accessible style={styles.profile}>
        <View aria-hidden style={styles.avatar}>
          <Text weight="semibold" color="onAccent" allowFontScaling={false}>
            {getInitials(user.displayName)}
          </Text>
        </View>
        <View style={styles.details}>
          <Text weight="semibold">{user.displayName}</Text>
          <Text variant="secondary" color="textMuted">
            {business.name}
          </Text>
          <View style={styles.roles}>
            {user.roles.map((role) => (
              <StatusChip key={role} label={t(`settings.roles.${role}`)} />
            ))}
          </View>
          {hasLimit && (
            <Text variant="caption" color="textMuted">
              {t('settings.approvalLimit', { amount: formatMoney(user.approvalLimit) })}
            </Text>
          )}
        </View>
      </View>
      <ListRow
        icon={ShieldCheck}
        title={t('settings.security.title')}
        subtitle={t('settings.security.summary')}
        hasChevron
        onPress={() => router.push('/settings/security')}
      />
    </Panel>
  );
}

const useStyles = createStylesHook((colors) => ({
  profile: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  details: { flex: 1, gap: 2 },
  roles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginVertical: spacing.xs },
}));
