import { useMutation, useQuery } from '@tanstack/react-query';
import { useApi } from '../api';
import { useClient } from '../session';

export interface RevocationTarget {
  kind: 'device' | 'session';
  id: string;
  name: string;
  isCurrent: boolean;
}

export function useSecurityOverview() {
  return useQuery(useApi().auth.getSecurityOverview.queryOptions({ staleTime: 0 }));
}

export function useRevokeAccess() {
  const { auth } = useApi();
  const { endSession } = useClient();
  return useMutation({
    async mutationFn({ kind, id, isCurrent }: RevocationTarget) {
      if (kind === 'device') await auth.revokeDevice.call({ deviceId: id });
      else await auth.revokeSession.call({ sessionId: id });
      if (isCurrent) await endSession('revoked');
    },
  });
}
