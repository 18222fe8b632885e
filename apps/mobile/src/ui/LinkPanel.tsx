import { radii, spacing } from '@bank/client/design';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme';

interface LinkPanelProps {
  title: string;
  subtitle?: string;
  onPress: () => void;
  testID?: string;
  /** Not interactive. */
  children: ReactNode;
}

/** A panel that opens another screen wherever it is pressed. */
export function LinkPanel({ title, subtitle, onPress, testID, children }: LinkPanelProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      testID={testID}
      onPress={onPress}
      style={({ pressed }) => [styles.panel, pressed && styles.pressed]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text weight="semibold">{title}</Text>
          {subtitle ? (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <Icon icon={ChevronRight} color="textMuted" />
      </View>
      {children}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.panel, backgroundColor: colors.panel },
  pressed: { backgroundColor: colors.panelPressed },
  header: { flexDirection: 'row', gap: spacing.sm, marginRight: -spacing.xs },
  titles: { flex: 1 },
}));
