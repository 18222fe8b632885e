import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Asks once, then re-reads the permission when the user returns from the system settings. Null until answered. */
export function useCameraAccess(): boolean | null {
  const [isGranted, setIsGranted] = useState<boolean | null>(null);
  useEffect(() => {
    function applyPermission(permission: Promise<{ granted: boolean }>): void {
      permission.then(
        ({ granted }) => setIsGranted(granted),
        () => setIsGranted(false),
      );
    }
    applyPermission(Camera.requestCameraPermissionsAsync());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') applyPermission(Camera.getCameraPermissionsAsync());
    });
    return () => subscription.remove();
  }, []);
  return isGranted;
}
