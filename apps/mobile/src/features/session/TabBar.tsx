import { useApprovalCounts } from '@bank/client/approvals';
import { spacing } from '@bank/client/design';
import { useTranslation } from '@bank/client/i18n';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../ui';
import { TabButton } from './TabButton';

export const TABS = [
  { routeName: 'index', section: 'home', icon: House },
  { routeName: 'invoices', section: 'invoices', icon: FileText },
  { routeName: 'payments', section: 'payments', icon: ArrowRightLeft },
  { routeName: 'approvals', section: 'approvals', icon: CircleCheck },
  { routeName: 'settings', section: 'settings', icon: Settings },
] as const;

/** Replaces the stock tab bar, whose equal widths truncate German labels on a 360-point screen. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const approvalCount = useApprovalCounts().data?.decidableCount ?? 0;
  const activeRouteName = state.routes[state.index]?.name;
  const insetStyle = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };

  function openTab(routeName: string): void {
    navigation.navigate(routeName, state.routes.find(({ name }) => name === routeName)?.params);
  }

  return (
    <View role="navigation" style={[styles.bar, insetStyle]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, section, icon }) => (
          <TabButton
            key={routeName}
            label={t(`common.sections.${section}`)}
            icon={icon}
            count={section === 'approvals' ? approvalCount : 0}
            isSelected={routeName === activeRouteName}
            onPress={() => openTab(routeName)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.divider, backgroundColor: colors.background },
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.xs },
}));
