import type { Profile } from '@bank/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createApi, createQueryClient } from '../api';
import { createI18n, selectLanguage, type TranslationLoader } from '../i18n';
import type { PlatformAdapters } from './adapters';
import { createCallInterceptor } from './callInterceptor';
import { deriveProfileState, startSessionServices, type SessionServices } from './sessionServices';
import { createSessionStore, selectIsOnline, type SessionEndReason } from './sessionStore';
import type { UserStorage } from './userStorage';

/** The parts of a session that differ between the phone and the desktop. */
interface ClientCoreOptions {
  apiUrl: string;
  adapters: PlatformAdapters;
  loadTranslations: TranslationLoader;
  queryGcTimeMs: number;
  getHeaders: () => Record<string, string>;
  sendAuthorizedCall?: (sendCall: () => Promise<unknown>) => Promise<unknown>;
  /** Calls `beginSession` if an earlier session is still valid. */
  restoreSession: () => Promise<void>;
  onActivity?: (lastActivityAt: number) => void;
  onSessionEnd: (reason: SessionEndReason, userId: string) => void | Promise<void>;
}

interface SessionStart {
  profile: Profile;
  userStorage: UserStorage;
  /** Both are set for a session that is restored from storage. */
  lastActivityAt?: number;
  clockOffsetMs?: number;
}

export function createClientCore(options: ClientCoreOptions) {
  const { apiUrl, adapters, getHeaders, sendAuthorizedCall, onActivity } = options;
  const store = createSessionStore(selectLanguage(adapters.languageTags));
  const i18n = createI18n(options.loadTranslations);
  const queryClient = createQueryClient(options.queryGcTimeMs);
  let services: SessionServices | null = null;
  let unsubscribeFromConnectivity: (() => void) | undefined;
  let startPromise: Promise<void> | undefined;
  const interceptCall = createCallInterceptor({ store, getServices: () => services, sendAuthorizedCall, endSession });
  const api = createApi({ apiUrl, getHeaders, interceptCall });

  store.subscribe((state, previousState) => {
    onlineManager.setOnline(selectIsOnline(state));
    if (state.language !== previousState.language) void i18n.changeLanguage(state.language);
  });

  function stopServices(): void {
    services?.stop();
    services = null;
  }

  function beginSession({ profile, userStorage, lastActivityAt = Date.now(), clockOffsetMs }: SessionStart): void {
    stopServices();
    const epoch = store.getState().epoch + 1;
    store.setState({
      ...deriveProfileState(profile, clockOffsetMs),
      status: 'signed_in',
      endReason: null,
      epoch,
      userStorage,
    });
    const onIdleTimeout = () => void endSession('expired');
    services = startSessionServices({ api, queryClient, store, lastActivityAt, onActivity, onIdleTimeout });
  }

  async function endSession(endReason: SessionEndReason): Promise<void> {
    const { status, profile, epoch } = store.getState();
    if (status !== 'signed_in' || !profile) return;
    stopServices();
    const cleanup = options.onSessionEnd(endReason, profile.user.id);
    store.setState({ status: 'signed_out', endReason, epoch: epoch + 1, isServerReachable: true });
    queryClient.clear();
    await cleanup;
  }

  function handleConnectivity(hasNetwork: boolean): void {
    if (hasNetwork === store.getState().hasNetwork) return;
    store.setState({ hasNetwork });
    services?.changePoller.restartPolling();
  }

  async function startClient(): Promise<void> {
    // The default listener reads browser events, which say nothing about the server.
    onlineManager.setEventListener(() => undefined);
    unsubscribeFromConnectivity = adapters.subscribeToConnectivity(handleConnectivity);
    // A session that cannot be restored leads to the sign-in screen, whatever the cause.
    await Promise.allSettled([i18n.changeLanguage(store.getState().language), options.restoreSession()]);
    if (store.getState().status === 'starting') store.setState({ status: 'signed_out' });
  }

  return {
    adapters,
    store,
    i18n,
    queryClient,
    getApi: () => api,
    beginSession,
    endSession,
    start: () => (startPromise ??= startClient()),
    stop(): void {
      stopServices();
      unsubscribeFromConnectivity?.();
    },
    /** Call on real user input only. */
    recordActivity: () => services?.idleTimer.recordActivity(),
    setForeground: (isForeground: boolean): void => {
      if (isForeground) {
        services?.idleTimer.enforceTimeout();
        // The operating system may have closed the long poll without an error.
        services?.changePoller.restartPolling();
      } else {
        services?.idleTimer.flushActivity();
      }
      focusManager.setFocused(isForeground);
    },
  };
}

export type ClientCore = ReturnType<typeof createClientCore>;

export interface Client extends ClientCore {
  platform: 'phone' | 'desktop';
  isRooted: boolean;
  /** Asks for the device PIN or biometrics, and returns the base64 DER signature of `payload`. */
  signPayload: (payload: string, promptText: string) => Promise<string>;
  signOut: () => Promise<void>;
}
