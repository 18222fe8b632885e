import '@fontsource-variable/inter/wght.css';
import './ui/global.css';
import { ClientProvider, createDesktopClient } from '@bank/client/session';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './app/App';
import { browserAdapters } from './app/browserAdapters';
import { applyDesignTokens } from './ui/designTokens';

const container = document.getElementById('root');
if (!container) throw new Error('element #root is missing from index.html');

applyDesignTokens();
const client = createDesktopClient({ apiUrl: window.location.origin, adapters: browserAdapters });
for (const eventName of ['pointerdown', 'keydown', 'wheel']) {
  window.addEventListener(eventName, () => client.recordActivity(), { capture: true, passive: true });
}

createRoot(container).render(
  <StrictMode>
    <ClientProvider client={client}>
      <App />
    </ClientProvider>
  </StrictMode>,
);
