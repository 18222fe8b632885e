import '@fontsource-variable/inter/wght.css';
import './ui/global.css';
import { ClientProvider } from '@bank/client/session';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './app/App';
import { createBrowserClient } from './app/createBrowserClient';
import { applyDesignTokens } from './ui/designTokens';

const container = document.getElementById('root');
if (!container) throw new Error('element #root is missing from index.html');

applyDesignTokens();
const client = createBrowserClient();

createRoot(container).render(
  <StrictMode>
    <ClientProvider client={client}>
      <App />
    </ClientProvider>
  </StrictMode>,
);
