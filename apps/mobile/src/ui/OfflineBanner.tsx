import { useIsOnline } from '@bank/client/session';
import { spacing } from '@bank/client/design';
import { useFormat } from '@bank/client/format';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme';

export function OfflineBanner({ dataUpdatedAt }: { dataUpdatedAt?: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatRecentTime } = useFormat();
  if (useIsOnline()) return null;
  return (
    <View role="status" style={styles.banner}>
      <Icon icon={WifiOff} color="warning" size={16} />
      <Text variant="secondary" weight="medium" color="warning" style={styles.text}>
        {dataUpdatedAt ? t('ui.offlineAsOf', { time: formatRecentTime(dataUpdatedAt) }) : t('ui.offline')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.warningSurface,
  },
  text: { flexShrink: 1 },
}));
