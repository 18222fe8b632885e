import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { useEffect, useId } from 'react';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/**
 * The system can take its app switcher snapshot before React renders the privacy cover. On Android only FLAG_SECURE
 * prevents that, and it also blocks screenshots.
 */
export function useScreenProtection(): void {
  // A recreated activity has a new window, and the library ignores a key that it has seen before.
  const mountKey = useId();
  useEffect(() => {
    if (Platform.OS === 'ios') void enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
    else void preventScreenCaptureAsync(mountKey);
  }, [mountKey]);
}
