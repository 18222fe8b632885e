import { ClientProvider, useSessionState, type Client } from '@bank/client/session';
import type { ReactNode } from 'react';
import { AdaptersContext, type AppAdapters } from './adapters/appAdapters';
import { ThemeProvider, useAppFonts } from './ui';

interface AppProvidersProps {
  client: Client;
  adapters: AppAdapters;
  children: ReactNode;
}

function PreferredThemeProvider({ children }: { children: ReactNode }) {
  return <ThemeProvider theme={useSessionState(({ theme }) => theme)}>{children}</ThemeProvider>;
}

/** Renders nothing until the fonts and the stored session are loaded; the splash screen stays until then. */
export function AppProviders({ client, adapters, children }: AppProvidersProps) {
  const areFontsLoaded = useAppFonts();
  return (
    <AdaptersContext value={adapters}>
      <ClientProvider client={client}>
        <PreferredThemeProvider>{areFontsLoaded && children}</PreferredThemeProvider>
      </ClientProvider>
    </AdaptersContext>
  );
}
