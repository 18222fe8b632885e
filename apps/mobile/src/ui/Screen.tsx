import { sizes, spacing } from '@bank/client/design';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentLayoutHandler } from './contentArea';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  title: string;
  /** A tab has no back button, and the tab bar covers the bottom inset. */
  isTab?: boolean;
  hasBackButton?: boolean;
  onBack?: () => void;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays below the header while the content scrolls. */
  toolbar?: ReactNode;
  /** Stays above the keyboard and the bottom inset. */
  footer?: ReactNode;
  /** An alternative to `footer` that decides by itself whether to render a ScreenFooter. */
  bottomBar?: ReactNode;
  /** False for content that scrolls by itself; it then gets no margins. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** `dataUpdatedAt` of the main query, for the offline banner. */
  dataUpdatedAt?: number;
  children: ReactNode;
}

export function Screen({ isTab = false, hasBackButton = !isTab, isScrollable = true, footer, ...props }: ScreenProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(props.onRefresh);
  const handleContentLayout = useContentLayoutHandler();
  const insetStyle = { paddingTop: top, paddingRight: right, paddingBottom: isTab ? 0 : bottom, paddingLeft: left };
  return (
    <View role="main" style={[styles.screen, insetStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, hasBackButton && styles.headerWithBackButton]}>
          {hasBackButton && (
            <IconButton icon={ArrowLeft} label={t('common.back')} onPress={props.onBack ?? navigateBack} />
          )}
          <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.fill}>
            {props.title}
          </Text>
          {props.actions}
        </View>
        <OfflineBanner dataUpdatedAt={props.dataUpdatedAt} />
        {props.toolbar ? <View style={styles.toolbar}>{props.toolbar}</View> : null}
        <View style={styles.fill} onLayout={handleContentLayout}>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={styles.content}
            >
              {props.children}
            </ScrollView>
          ) : (
            props.children
          )}
        </View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
        {props.bottomBar}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScreenFooter({ children }: { children: ReactNode }) {
  return <View style={useStyles().footer}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: {
    minHeight: sizes.touchTarget + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  headerWithBackButton: { paddingLeft: spacing.xs },
  toolbar: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
}));
