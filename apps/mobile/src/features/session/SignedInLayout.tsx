import { useOfflinePrefetch } from '@bank/client/invoices';
import { router, Stack, useUnstableGlobalHref } from 'expo-router';
import { useEffect } from 'react';
import { SubmissionRecovery } from '../payments/SubmissionRecovery';
import { usePendingRoute } from './PendingRouteProvider';

// These are separate components so that their updates do not re-render the navigator.
function OfflinePrefetch(): null {
  useOfflinePrefetch();
  return null;
}

function RouteRestoration(): null {
  const { consumeHref, recordVisit } = usePendingRoute();
  const href = useUnstableGlobalHref();
  useEffect(() => {
    const pendingHref = consumeHref();
    if (pendingHref !== null) router.navigate(pendingHref);
  }, [consumeHref]);
  useEffect(() => recordVisit(href), [recordVisit, href]);
  return null;
}

export function SignedInLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <RouteRestoration />
      <SubmissionRecovery />
      <OfflinePrefetch />
    </>
  );
}
