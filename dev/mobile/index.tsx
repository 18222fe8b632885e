import '@expo/metro-runtime';
import { createApp } from '@bank/mobile/src/App';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { createBrowserAdapters } from './browserAdapters';
import { claimDeviceIndex } from './claimDeviceIndex';
import { configureLocalQrDecoder } from './qrDecoder';

const configuredApiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
const apiUrl = typeof configuredApiUrl === 'string' ? configuredApiUrl : location.origin;

configureLocalQrDecoder();
// As on a phone, an inactive tab then takes no focus.
enableScreens();
void claimDeviceIndex().then((deviceIndex) => {
  const adapters = createBrowserAdapters(deviceIndex);
  registerRootComponent(createApp(apiUrl, adapters));
});
