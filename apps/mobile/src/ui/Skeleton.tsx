import { radii, spacing } from '@bank/client/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from './theme';

export function Skeleton({ rowCount = 6 }: { rowCount?: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.line}>
            <View style={[styles.bar, styles.title]} />
            <View style={[styles.bar, styles.amount]} />
          </View>
          <View style={[styles.bar, styles.subtitle]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: spacing.sm, padding: spacing.lg },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
  bar: { height: spacing.lg, borderRadius: radii.control, backgroundColor: colors.panelPressed },
  title: { width: '45%' },
  amount: { width: '22%' },
  subtitle: { width: '30%', height: spacing.md },
}));
