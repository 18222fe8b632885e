import type { Language, Preferences, Profile } from '@bank/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createMemoryUserStorage, type UserStorage } from './userStorage';

export type SessionEndReason = 'signed_out' | 'expired' | 'revoked';
export type Appearance = Pick<Preferences, 'language' | 'theme'>;

export interface SessionState extends Appearance {
  status: 'starting' | 'signed_out' | 'signed_in';
  endReason: SessionEndReason | null;
  /** Increases whenever a session begins or ends, so that a late response cannot affect the next session. */
  epoch: number;
  /** Stays set after the session ends, because its screens render until their exit transition finishes. */
  profile: Profile | null;
  userStorage: UserStorage;
  /** Server time minus device time. */
  clockOffsetMs: number;
  today: string;
  hasNetwork: boolean;
  isServerReachable: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(language: Language): SessionStore {
  return createStore<SessionState>(() => ({
    status: 'starting',
    endReason: null,
    epoch: 0,
    profile: null,
    userStorage: createMemoryUserStorage(),
    clockOffsetMs: 0,
    today: '',
    hasNetwork: true,
    isServerReachable: true,
    language,
    theme: 'system',
  }));
}

export function selectIsOnline({ hasNetwork, isServerReachable }: SessionState): boolean {
  return hasNetwork && isServerReachable;
}
