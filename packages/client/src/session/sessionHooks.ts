import type { Language, Profile } from '@bank/contract';
import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Client } from './createClientCore';
import { selectIsOnline, type SessionState } from './sessionStore';
import { useClient, useSessionState } from './useClient';
import type { UserStorage } from './userStorage';
import { useToast } from './useToast';

export function useSession(): Pick<SessionState, 'status' | 'endReason'> {
  return useSessionState(useShallow(({ status, endReason }) => ({ status, endReason })));
}

function selectProfile({ profile }: SessionState): Pick<Profile, 'user' | 'business'> {
  if (!profile) throw new Error('useProfile requires a signed-in user');
  return { user: profile.user, business: profile.business };
}

export function useProfile(): Pick<Profile, 'user' | 'business'> {
  return useSessionState(useShallow(selectProfile));
}

/** Returns the date in the time zone of the business, by the server's clock. */
export function useToday(): string {
  return useSessionState(({ today }) => today);
}

/** False without a network, and also while the server does not respond. */
export function useIsOnline(): boolean {
  return useSessionState(selectIsOnline);
}

export function useUserStorage(): UserStorage {
  return useSessionState(({ userStorage }) => userStorage);
}

export function useIsRooted(): boolean {
  return useClient().isRooted;
}

export function useCreateId(): () => string {
  return useClient().adapters.createId;
}

export function useSignPayload(): Client['signPayload'] {
  return useClient().signPayload;
}

/** A failure appears as a toast. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useClient();
  const { showError } = useToast();
  return useCallback(() => signOut().catch(showError), [signOut, showError]);
}

/** For the sign-in screens. After sign-in, the user's preference applies. */
export function useSetLanguage(): (language: Language) => void {
  const { store } = useClient();
  return useCallback((language) => store.setState({ language }), [store]);
}
