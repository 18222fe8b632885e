import '@expo/metro-runtime';
// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createNativeAdapters } from './src/adapters/nativeAdapters';
import { useScreenProtection } from './src/adapters/screenProtection';
import { createApp } from './src/App';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('extra.apiUrl is missing from the app configuration');

const App = createApp(apiUrl, createNativeAdapters());

function ProtectedApp() {
  useScreenProtection();
  return <App />;
}

registerRootComponent(ProtectedApp);
