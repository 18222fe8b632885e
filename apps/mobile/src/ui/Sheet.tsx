import { spacing } from '@bank/client/design';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { useIsAppHidden } from './useIsAppHidden';

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** False for content that scrolls by itself; it then gets no margins. */
  isScrollable?: boolean;
  isFullHeight?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

export function Sheet(props: SheetProps) {
  return props.isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, isScrollable = true, isFullHeight = false, footer, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // A modal is drawn above the cover that hides the app in the app switcher.
  const isHidden = useIsAppHidden();
  const insetStyle = { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.md };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // By default, iOS rotates to portrait while a modal is open.
      supportedOrientations={['portrait', 'landscape']}
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.container, isHidden && styles.hidden]}>
        <View aria-hidden onStartShouldSetResponder={() => true} onResponderRelease={onClose} style={styles.backdrop} />
        <View onAccessibilityEscape={onClose} style={[styles.sheet, isFullHeight && styles.fill, insetStyle]}>
          <View style={styles.header}>
            <Text role="heading" aria-level={2} variant="title" maxFontSizeMultiplier={1.5} style={styles.fill}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  hidden: { opacity: 0 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  sheet: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingLeft: spacing.lg },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
}));
