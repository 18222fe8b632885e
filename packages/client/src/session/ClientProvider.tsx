import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ApiContext } from '../api';
import type { Client } from './createClientCore';
import { ClientContext, useClient } from './useClient';
import { useStoredPreferences } from './useStoredPreferences';

/** Copies language and theme to the session store, where they outlast the session. */
function AppearanceSync(): null {
  const { store } = useClient();
  const { language, theme } = useStoredPreferences() ?? {};
  useEffect(() => {
    if (language && theme) store.setState({ language, theme });
  }, [store, language, theme]);
  return null;
}

/** Starts `client`, and renders `children` once its language is loaded and its session status is known. */
export function ClientProvider({ client, children }: { client: Client; children: ReactNode }) {
  const [isStarted, setIsStarted] = useState(false);
  useEffect(() => {
    void client.start().then(() => setIsStarted(true));
  }, [client]);

  return (
    <ClientContext value={client}>
      <ApiContext value={client}>
        <QueryClientProvider client={client.queryClient}>
          <AppearanceSync />
          <I18nextProvider i18n={client.i18n}>{isStarted && children}</I18nextProvider>
        </QueryClientProvider>
      </ApiContext>
    </ClientContext>
  );
}
