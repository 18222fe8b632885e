import { radii, sizes, spacing } from '@bank/client/design';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme';

interface EmptyStateProps {
  icon?: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={sizes.largeIcon} color="textMuted" />
        </View>
      )}
      <Text weight="semibold" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button variant="secondary" {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl },
  icon: { marginVertical: spacing.md, padding: spacing.lg, borderRadius: radii.pill, backgroundColor: colors.panel },
  action: { marginTop: spacing.md },
}));
