import { CSRF_HEADER, type Profile } from '@bank/contract';
import { ClientError } from '../api';
import { importTranslations } from '../i18n';
import type { PlatformAdapters } from './adapters';
import { createClientCore, type Client } from './createClientCore';
import { createMemoryUserStorage, type UserStorage } from './userStorage';

const QUERY_GC_TIME_MS = 5 * 60_000;

export interface DesktopClient extends Client {
  platform: 'desktop';
  /** Call once the browser holds the session cookie. */
  signIn: (profile: Profile) => void;
}

/** The desktop authenticates by cookie and stores no account data in the browser. */
export function createDesktopClient(options: { apiUrl: string; adapters: PlatformAdapters }): DesktopClient {
  const storagesByUserId = new Map<string, UserStorage>();
  const core = createClientCore({
    ...options,
    loadTranslations: importTranslations,
    queryGcTimeMs: QUERY_GC_TIME_MS,
    getHeaders: () => ({ [CSRF_HEADER]: '1' }),
    restoreSession,
    onSessionEnd(reason, userId) {
      if (reason !== 'expired') storagesByUserId.delete(userId);
    },
  });

  async function restoreSession(): Promise<void> {
    const { profile } = await core.getApi().auth.findDesktopSession.call();
    if (!profile) throw new Error('the session cookie is missing or invalid');
    signIn(profile);
  }

  function signIn(profile: Profile): void {
    const userStorage = storagesByUserId.get(profile.user.id) ?? createMemoryUserStorage();
    storagesByUserId.set(profile.user.id, userStorage);
    core.queryClient.clear();
    core.beginSession({ profile, userStorage });
  }

  /** Only the server can invalidate the cookie, so a failed request leaves the user visibly signed in. */
  async function signOut(): Promise<void> {
    await core.getApi().auth.signOut.call();
    await core.endSession('signed_out');
    // A concurrent request may have seen the ended session first and reported a revocation.
    core.store.setState({ endReason: 'signed_out' });
  }

  return {
    ...core,
    platform: 'desktop',
    isRooted: false,
    signPayload: () => Promise.reject(new ClientError('DEVICE_KEY_MISSING', 'a desktop session has no device key')),
    signOut,
    signIn,
  };
}
