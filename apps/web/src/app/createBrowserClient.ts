import { createDesktopClient, type DesktopClient } from '@bank/client/session';
import { LANGUAGES, THEMES } from '@bank/contract';
import { browserAdapters } from './browserAdapters';

/** The last language and theme apply on the sign-in page, and while the user's preferences load. */
function persistAppearance({ store }: DesktopClient): void {
  store.setState(({ language, theme }) => ({
    language: LANGUAGES.find((value) => value === localStorage.getItem('language')) ?? language,
    theme: THEMES.find((value) => value === localStorage.getItem('theme')) ?? theme,
  }));
  store.subscribe((state, previousState) => {
    for (const key of ['language', 'theme'] as const) {
      if (state[key] !== previousState[key]) localStorage.setItem(key, state[key]);
    }
  });
}

export function createBrowserClient(): DesktopClient {
  const client = createDesktopClient({ apiUrl: window.location.origin, adapters: browserAdapters });
  // Access to localStorage throws when the browser blocks site data.
  if (navigator.cookieEnabled) persistAppearance(client);
  for (const eventName of ['pointerdown', 'keydown', 'wheel']) {
    window.addEventListener(eventName, () => client.recordActivity(), { capture: true, passive: true });
  }
  // Timers do not run while the computer sleeps, so the timeout is checked when the page becomes visible.
  document.addEventListener('visibilitychange', () => client.setForeground(!document.hidden));
  return client;
}
