import { radii, spacing, type Tone } from '@bank/client/design';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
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
  Toast.show({ type: 'message', props, visibilityTime });
}

export function ToastHost() {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + spacing.sm} />;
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
  toast: {
    maxWidth: 400,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.panel,
    backgroundColor: colors.accent,
  },
  message: { flexShrink: 1 },
}));
