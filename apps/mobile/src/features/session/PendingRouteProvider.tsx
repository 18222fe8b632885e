import { useClient } from '@bank/client/session';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { createPendingRoute, type PendingRoute } from './pendingRoute';

const PendingRouteContext = createContext<PendingRoute | null>(null);

export function PendingRouteProvider({ children }: { children: ReactNode }) {
  const client = useClient();
  const [pendingRoute] = useState(() => createPendingRoute(client));
  useEffect(() => pendingRoute.subscribeToSession(), [pendingRoute]);
  useEffect(() => {
    void Linking.getInitialURL().then(pendingRoute.handleLink);
    const subscription = Linking.addEventListener('url', ({ url }) => pendingRoute.handleLink(url));
    return () => subscription.remove();
  }, [pendingRoute]);
  return <PendingRouteContext value={pendingRoute}>{children}</PendingRouteContext>;
}

export function usePendingRoute(): PendingRoute {
  const pendingRoute = use(PendingRouteContext);
  if (!pendingRoute) throw new Error('usePendingRoute requires a PendingRouteProvider ancestor');
  return pendingRoute;
}
