import { ExpoRoot } from 'expo-router';
import { useState } from 'react';
import type { AppAdapters } from './adapters/appAdapters';
import { AppProviders } from './AppProviders';
import { createAppClient } from './createAppClient';

// The explicit context lets entry points in other directories load the same routes.
const routeContext = require.context('./app');

export function App({ apiUrl, adapters }: { apiUrl: string; adapters: AppAdapters }) {
  const [client] = useState(() => createAppClient(apiUrl, adapters));
  return (
    <AppProviders client={client} adapters={adapters}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
