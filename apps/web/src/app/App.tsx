import { useLanguage } from '@bank/client/i18n';
import { usePreferences } from '@bank/client/preferences';
import { useSession } from '@bank/client/session';
import { getToday } from '@bank/domain';
import { useLayoutEffect } from 'react';
import { SignInPage } from '../features/signIn/SignInPage';
import { ToastHost } from '../ui/ToastHost';
import { createLazyComponent } from './createLazyComponent';
import { ErrorBoundary } from './ErrorBoundary';

const SignedInLayout = createLazyComponent(async () => (await import('./SignedInLayout')).SignedInLayout);

/** Uses the time in which the user confirms on the phone. */
function prepareSignIn(): void {
  SignedInLayout.preloadComponent();
  // The first time zone conversion initializes Intl, which is slow.
  getToday(new Date(), Intl.DateTimeFormat().resolvedOptions().timeZone);
}

export function App() {
  const { status } = useSession();
  const { theme } = usePreferences();
  const language = useLanguage();

  useLayoutEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
  }, [language, theme]);

  return (
    <ErrorBoundary>
      {status === 'signed_out' && <SignInPage onScanned={prepareSignIn} />}
      {status === 'signed_in' && <SignedInLayout />}
      <ToastHost />
    </ErrorBoundary>
  );
}
