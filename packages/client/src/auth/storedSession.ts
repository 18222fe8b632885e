import type { ApiInputs, Tokens } from '@bank/contract';
import { ORPCError } from '@orpc/client';
import { getErrorCode } from '../api';
import { createSecureRecord } from '../cache';
import type { PhoneAdapters } from './adapters';

const EARLY_REFRESH_MS = 60_000;

interface SessionTimes {
  lastActivityAt: number;
  clockOffsetMs: number;
}

interface SessionRecord extends SessionTimes {
  accessToken: string;
  refreshToken: string;
  refreshAt: number;
  /** Set from before a refresh is sent until its response is stored, so that a repeat is a retry and not a reuse. */
  refreshRequestId: string | null;
}

function toTokenFields({ accessToken, refreshToken, expiresInSeconds }: Tokens) {
  const refreshAt = Date.now() + expiresInSeconds * 1000 - EARLY_REFRESH_MS;
  return { accessToken, refreshToken, refreshAt, refreshRequestId: null };
}

/** Holds the tokens in secure storage and rotates them, with at most one refresh in flight. */
export function createStoredSession(
  { secureStorage, createId }: PhoneAdapters,
  requestTokens: (input: ApiInputs['auth']['refreshTokens']) => Promise<Tokens>,
) {
  const record = createSecureRecord<SessionRecord>(secureStorage, 'session');
  const refreshesBySession = new WeakMap<SessionRecord, Promise<void>>();
  let currentSession: SessionRecord | null = null;

  async function updateSession(session: SessionRecord, changes: Partial<SessionRecord>): Promise<void> {
    Object.assign(session, changes);
    if (session === currentSession) await record.writeValue(session);
  }

  function assertCurrentSession(session: SessionRecord | null): asserts session is SessionRecord {
    if (!session || session !== currentSession)
      throw new ORPCError('UNAUTHORIZED', { message: 'the session has ended' });
  }

  async function rotateTokens(session: SessionRecord): Promise<void> {
    const refreshRequestId = session.refreshRequestId ?? createId();
    await updateSession(session, { refreshRequestId });
    const tokens = await requestTokens({ refreshToken: session.refreshToken, refreshRequestId });
    await updateSession(session, toTokenFields(tokens));
  }

  async function refreshTokens(session: SessionRecord): Promise<void> {
    const refresh =
      refreshesBySession.get(session) ?? rotateTokens(session).finally(() => refreshesBySession.delete(session));
    refreshesBySession.set(session, refresh);
    await refresh;
  }

  async function sendAuthorizedCall(sendCall: () => Promise<unknown>): Promise<unknown> {
    const session = currentSession;
    if (session && (session.refreshRequestId !== null || Date.now() >= session.refreshAt)) await refreshTokens(session);
    assertCurrentSession(session);
    const sentAccessToken = session.accessToken;
    try {
      return await sendCall();
    } catch (error) {
      if (!(error instanceof ORPCError) || error.status !== 401) throw error;
      // A rotation invalidates the token of a request that was already on its way; that request is only repeated.
      if (session.accessToken === sentAccessToken) {
        if (getErrorCode(error) !== 'ACCESS_TOKEN_EXPIRED' && session.refreshRequestId === null) throw error;
        await refreshTokens(session);
      }
      assertCurrentSession(session);
      return sendCall();
    }
  }

  return {
    sendAuthorizedCall,
    getHeaders: (): Record<string, string> =>
      currentSession ? { authorization: `Bearer ${currentSession.accessToken}` } : {},
    async loadSession(): Promise<SessionTimes | null> {
      currentSession = await record.readValue();
      return currentSession;
    },
    saveSession(tokens: Tokens, times: SessionTimes): Promise<void> {
      currentSession = { ...toTokenFields(tokens), ...times };
      return record.writeValue(currentSession);
    },
    async saveTimes(times: SessionTimes): Promise<void> {
      if (currentSession) await updateSession(currentSession, times);
    },
    clearSession(): Promise<void> {
      currentSession = null;
      return record.removeValue();
    },
  };
}
