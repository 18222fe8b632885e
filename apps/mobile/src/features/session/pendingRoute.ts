import type { Client } from '@bank/client/session';

const LINK_ORIGIN_PATTERN = /^(https?:\/\/[^/?#]*|[\w+.-]+:)\/*/;
const ENTRY_ROUTE_PATTERN = /^\/(sign-in|set-password)?(\?|#|$)/;

/** Decides where the user lands after signing in: on a deep link, or where the idle timeout interrupted them. */
export function createPendingRoute({ store, recordActivity }: Client) {
  let requestedHref: string | null = null;
  let isScanRequested = false;
  let lastVisit: { href: string; userId: string | undefined } | null = null;

  function getUserId(): string | undefined {
    return store.getState().profile?.user.id;
  }

  function isSignedIn(): boolean {
    return store.getState().status === 'signed_in';
  }

  return {
    /** The router opens a link by itself while the user is signed in. */
    handleLink: (url: string | null): void => {
      if (!url) return;
      // A link can arrive before the idle timer notices a timeout that passed in the background.
      recordActivity();
      const href = url.replace(LINK_ORIGIN_PATTERN, '/');
      if (!isSignedIn() && !ENTRY_ROUTE_PATTERN.test(href)) requestedHref = href;
    },
    setScanRequested: (isRequested: boolean): void => {
      isScanRequested = isRequested;
    },
    recordVisit: (href: string): void => {
      if (isSignedIn()) lastVisit = ENTRY_ROUTE_PATTERN.test(href) ? null : { href, userId: getUserId() };
    },
    subscribeToSession: () =>
      store.subscribe(({ endReason }) => {
        if (endReason !== null && endReason !== 'expired') lastVisit = null;
      }),
    consumeHref: (): string | null => {
      const interruptedHref = lastVisit && lastVisit.userId === getUserId() ? lastVisit.href : null;
      const href = isScanRequested ? '/scan' : (requestedHref ?? interruptedHref);
      requestedHref = null;
      isScanRequested = false;
      lastVisit = null;
      return href;
    },
  };
}

export type PendingRoute = ReturnType<typeof createPendingRoute>;
