import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/**
 * The system can take its app switcher snapshot before React renders the privacy cover. On Android only FLAG_SECURE
 * prevents that, and it also blocks screenshots.
 */
export function enableScreenProtection(): Promise<void> {
  return Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : preventScreenCaptureAsync();
}
