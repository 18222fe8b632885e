import { ExpoRoot } from 'expo-router';
import { AppState } from 'react-native';
import type { AppAdapters } from './adapters/appAdapters';
import { AppProviders } from './AppProviders';
import { createAppClient } from './createAppClient';

// The explicit context lets entry points in other directories load the same routes.
const routeContext = require.context('./app');

/**
 * Returns the root component. Android remounts it whenever it recreates the activity, so the client lives outside it:
 * a second client would reuse the refresh token of the first, which revokes the session.
 */
export function createApp(apiUrl: string, adapters: AppAdapters) {
  const client = createAppClient(apiUrl, adapters);
  AppState.addEventListener('change', (state) => {
    // "inactive" is transient: the app switcher or the biometric prompt on iOS.
    if (state !== 'inactive') client.setForeground(state === 'active');
  });

  return function App() {
    return (
      <AppProviders client={client} adapters={adapters}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  };
}
