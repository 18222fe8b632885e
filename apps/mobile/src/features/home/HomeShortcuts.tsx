import { radii, sizes, spacing } from '@bank/client/design';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { createStylesHook, Icon, Text } from '../../ui';
import { SECTION_LINKS } from './sectionLinks';

const MAX_SINGLE_ROW_FONT_SCALE = 1.05;

/** Opens the sections that have no tab, whichever widgets are hidden. */
export function HomeShortcuts() {
  const styles = useStyles();
  const { t } = useTranslation();
  const flexBasis = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE ? '45%' : '22%';
  return (
    <View style={styles.row}>
      {SECTION_LINKS.map(({ section, icon }) => (
        <Pressable
          key={section}
          role="button"
          onPress={() => router.push(`/${section}`)}
          style={[styles.shortcut, { flexBasis }]}
        >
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
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, paddingVertical: spacing.sm },
  shortcut: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  icon: { padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.panel },
  pressed: { backgroundColor: colors.panelPressed },
}));
