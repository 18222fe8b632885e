import { radii, sizes, spacing } from '@bank/client/design';
import { router } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import FileDown from 'lucide-react-native/icons/file-down';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { createStylesHook, Icon, Text } from '../../ui';

const SHORTCUTS = [
  { section: 'accounts', icon: Wallet },
  { section: 'discounts', icon: BadgePercent },
  { section: 'payees', icon: Users },
  { section: 'exports', icon: FileDown },
] as const;

/** Opens the sections that have no tab, whichever widgets are hidden. */
export function HomeShortcuts() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ section, icon }) => (
        <Pressable key={section} role="button" onPress={() => router.push(`/${section}`)} style={styles.shortcut}>
          {({ pressed }) => (
            <>
              <View style={[styles.icon, pressed && styles.pressed]}>
                <Icon icon={icon} size={sizes.largeIcon} />
              </View>
              <Text variant="caption" weight="medium">
                {t(`common.sections.${section}`)}
              </Text>
            </>
          )}
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.sm },
  shortcut: { flexGrow: 1, minWidth: '22%', alignItems: 'center', gap: spacing.xs },
  icon: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.panel },
  pressed: { backgroundColor: colors.panelPressed },
}));
