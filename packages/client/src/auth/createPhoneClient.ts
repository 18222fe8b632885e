import type { Profile, SignedIn } from '@bank/contract';
import { ClientError, createApi } from '../api';
import { createSecureRecord, eraseUserCache, openUserCache, type UserCache } from '../cache';
import { getBundledTranslations } from '../i18n/getBundledTranslations';
import {
  createClientCore,
  getClockOffsetMs,
  isIdleTimeoutExceeded,
  type Appearance,
  type Client,
  type ClientCore,
  type SessionEndReason,
} from '../session';
import type { PhoneAdapters } from './adapters';
import { createDeviceLinks, type DeviceLink, type DeviceLinks } from './deviceLinks';
import { createSignInFlows, type SignInFlows } from './signInFlows';
import { createStoredSession } from './storedSession';

const INSTALLATION_MARKER_FILE = 'installation';

export interface PhoneClient extends Client, SignInFlows {
  platform: 'phone';
  deviceLinkStore: DeviceLinks['store'];
  getDeviceId: () => string;
}

/** For writes whose loss costs at most an earlier sign-in or the default theme. */
function ignoreStorageError(): void {}

/** The phone authenticates with bearer tokens, signs with a device key, and keeps an encrypted cache. */
export function createPhoneClient({ apiUrl, adapters }: { apiUrl: string; adapters: PhoneAdapters }): PhoneClient {
  const { secureStorage, fileStorage } = adapters;
  const profileRecord = createSecureRecord<Profile>(secureStorage, 'profile');
  const appearanceRecord = createSecureRecord<Appearance>(secureStorage, 'appearance');
  const deviceLinks = createDeviceLinks(adapters);
  const storedSession = createStoredSession(adapters, (input) => core.getApi().auth.refreshTokens.call(input));
  let userCache: UserCache | null = null;
  let sessionCleanup: Promise<unknown> = Promise.resolve();

  const core: ClientCore = createClientCore({
    apiUrl,
    adapters,
    loadTranslations: getBundledTranslations,
    // The offline cache mirrors memory, so nothing may be collected.
    queryGcTimeMs: Infinity,
    getHeaders: storedSession.getHeaders,
    sendAuthorizedCall: storedSession.sendAuthorizedCall,
    restoreSession,
    onActivity(lastActivityAt) {
      const { clockOffsetMs } = core.store.getState();
      storedSession.saveTimes({ lastActivityAt, clockOffsetMs }).catch(ignoreStorageError);
    },
    onSessionEnd: closeSession,
  });

  core.store.subscribe(({ language, theme }, previousState) => {
    if (language === previousState.language && theme === previousState.theme) return;
    appearanceRecord.writeValue({ language, theme }).catch(ignoreStorageError);
  });

  async function eraseUser(userId: string): Promise<void> {
    await Promise.all([deviceLinks.removeLink(userId), eraseUserCache(adapters, userId)]);
  }

  async function closeUserCache(reason: SessionEndReason, userId: string): Promise<void> {
    const closingCache = userCache;
    userCache = null;
    await closingCache?.close();
    if (reason === 'revoked') await eraseUser(userId);
    if (reason === 'signed_out') await eraseUserCache(adapters, userId);
  }

  async function closeSession(reason: SessionEndReason, userId: string): Promise<void> {
    sessionCleanup = Promise.allSettled([
      storedSession.clearSession(),
      profileRecord.removeValue(),
      closeUserCache(reason, userId),
    ]);
    await sessionCleanup;
  }

  async function resumeSession(profile: Profile, lastActivityAt: number, clockOffsetMs: number): Promise<void> {
    // A mutation of the previous user may have written its result after that session ended.
    core.queryClient.clear();
    userCache = await openUserCache(adapters, core.queryClient, profile.user.id);
    core.beginSession({ profile, userStorage: userCache.userStorage, lastActivityAt, clockOffsetMs });
  }

  async function openSession({ tokens, profile }: SignedIn): Promise<void> {
    const times = { lastActivityAt: Date.now(), clockOffsetMs: getClockOffsetMs(profile) };
    await sessionCleanup;
    // Stored tokens imply that the stored profile belongs to the same user.
    await profileRecord.writeValue(profile);
    await storedSession.saveSession(tokens, times);
    await resumeSession(profile, times.lastActivityAt, times.clockOffsetMs);
  }

  /** The iOS keychain survives a reinstall, while files do not. */
  async function resetAfterInstallation(): Promise<void> {
    if (await fileStorage.readFile(INSTALLATION_MARKER_FILE)) return;
    await Promise.all([storedSession.clearSession(), profileRecord.removeValue(), deviceLinks.removeAllLinks()]);
    await fileStorage.writeFile(INSTALLATION_MARKER_FILE, Uint8Array.of(1));
  }

  async function restoreSession(): Promise<void> {
    await deviceLinks.loadLinks();
    await resetAfterInstallation();
    const [appearance, profile, times] = await Promise.all([
      appearanceRecord.readValue(),
      profileRecord.readValue(),
      storedSession.loadSession(),
    ]);
    if (appearance) core.store.setState(appearance);
    if (!profile || !times) return;
    if (isIdleTimeoutExceeded(times.lastActivityAt)) await closeSession('expired', profile.user.id);
    else await resumeSession(profile, times.lastActivityAt, times.clockOffsetMs);
  }

  function getCurrentLink(): DeviceLink {
    const userId = core.store.getState().profile?.user.id;
    const link = deviceLinks.findLink((candidate) => candidate.userId === userId);
    if (!link) throw new ClientError('DEVICE_KEY_MISSING', `user ${String(userId)} has no device link`);
    return link;
  }

  /** Works offline: the tokens are erased first, and an unreported session ends by the server's idle timeout. */
  async function signOut(): Promise<void> {
    const headers = storedSession.getHeaders();
    const detachedApi = createApi({ apiUrl, getHeaders: () => headers });
    await Promise.allSettled([core.endSession('signed_out'), detachedApi.auth.signOut.call()]);
  }

  return {
    ...core,
    ...createSignInFlows({ core, adapters, deviceLinks, openSession, eraseUser }),
    platform: 'phone',
    isRooted: adapters.isRooted,
    deviceLinkStore: deviceLinks.store,
    getDeviceId: () => getCurrentLink().deviceId,
    signPayload: async (payload, promptText) => deviceLinks.signPayload(getCurrentLink(), payload, promptText),
    signOut,
    setForeground(isForeground) {
      core.setForeground(isForeground);
      if (!isForeground) userCache?.flushQueries();
    },
  };
}
