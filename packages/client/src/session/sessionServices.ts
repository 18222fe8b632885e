import type { Profile } from '@bank/contract';
import { getToday } from '@bank/domain';
import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import type { Api } from '../api';
import { startChangePoller } from './changePoller';
import { startIdleTimer } from './idleTimer';
import { startQueryInvalidator } from './queryInvalidator';
import type { SessionStore } from './sessionStore';

const DATE_CHECK_INTERVAL_MS = 5000;

interface SessionServiceOptions {
  api: Api;
  queryClient: QueryClient;
  store: SessionStore;
  lastActivityAt: number;
  onActivity?: (lastActivityAt: number) => void;
  onIdleTimeout: () => void;
}

/** Returns server time minus device time. `profile` must have just been received. */
export function getClockOffsetMs(profile: Profile): number {
  return Date.parse(profile.serverTime) - Date.now();
}

export function deriveProfileState(profile: Profile, clockOffsetMs = getClockOffsetMs(profile)) {
  return { profile, clockOffsetMs, today: getToday(new Date(Date.now() + clockOffsetMs), profile.business.timeZone) };
}

/** Starts everything that runs only while a user is signed in. */
export function startSessionServices(options: SessionServiceOptions) {
  const { api, queryClient, store } = options;
  const invalidator = startQueryInvalidator(queryClient);

  const idleTimer = startIdleTimer({
    lastActivityAt: options.lastActivityAt,
    onTimeout: options.onIdleTimeout,
    reportActivity(lastActivityAt) {
      options.onActivity?.(lastActivityAt);
      const idleSeconds = Math.max(0, Math.floor((Date.now() - lastActivityAt) / 1000));
      // A lost report is repeated when the server is reachable again.
      api.auth.recordActivity.call({ idleSeconds }).catch(() => undefined);
    },
  });

  const changePoller = startChangePoller({
    api,
    onChange: invalidator.invalidateQueries,
    onReachability(isServerReachable) {
      if (isServerReachable === store.getState().isServerReachable) return;
      store.setState({ isServerReachable });
      if (!isServerReachable) return;
      invalidator.invalidateQueries();
      idleTimer.flushActivity();
    },
  });

  // As a live query, the profile follows changes of roles and limit, and keeps the clock offset current.
  const unsubscribeFromProfile = new QueryObserver(queryClient, {
    ...api.auth.getProfile.queryOptions(),
    notifyOnChangeProps: ['data'],
  }).subscribe(({ data }) => {
    if (data) store.setState(deriveProfileState(data));
  });

  const dateInterval = setInterval(() => {
    const { profile, clockOffsetMs, today } = store.getState();
    const nextState = profile && deriveProfileState(profile, clockOffsetMs);
    if (!nextState || nextState.today === today) return;
    store.setState(nextState);
    invalidator.invalidateQueries();
  }, DATE_CHECK_INTERVAL_MS);

  return {
    invalidator,
    idleTimer,
    changePoller,
    stop(): void {
      for (const service of [invalidator, idleTimer, changePoller]) service.stop();
      unsubscribeFromProfile();
      clearInterval(dateInterval);
    },
  };
}

export type SessionServices = ReturnType<typeof startSessionServices>;
