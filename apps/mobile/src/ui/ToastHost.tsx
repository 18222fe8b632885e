import { radii, spacing, type Tone } from '@bank/client/design';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { ContentBottomContext } from './contentArea';
import { Icon } from './Icon';
import { toneIcons } from './Notice';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  tone: Tone;
  message: string;
}

const TOAST_DURATION_MS = 3000;
const ERROR_TOAST_DURATION_MS = 6000;

const toastConfig: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<ToastProps>) => isVisible && <ToastMessage {...props} />,
};

export function showToast(props: ToastProps): void {
  const visibilityTime = props.tone === 'danger' ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS;
  Toast.show({ props, visibilityTime });
}

/** Shows toasts at the bottom of the content, clear of the title, footer, tab bar and keyboard. */
export function ToastHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [contentBottom, setContentBottom] = useState<number>();
  return (
    <ContentBottomContext value={setContentBottom}>
      {children}
      <View style={[styles.area, { height: contentBottom ?? '100%' }]}>
        {/* Without `type`, an invisible default toast would intercept touches on the footer. */}
        <Toast type="message" config={toastConfig} position="bottom" bottomOffset={spacing.md} avoidKeyboard={false} />
      </View>
    </ContentBottomContext>
  );
}

function ToastMessage({ tone, message }: ToastProps) {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View role="alert" aria-live="assertive" style={styles.toast}>
      <Icon icon={toneIcons[tone]} color="onAccent" />
      <Text variant="secondary" weight="medium" color="onAccent" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  area: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.accent,
  },
  message: { flexShrink: 1 },
}));
