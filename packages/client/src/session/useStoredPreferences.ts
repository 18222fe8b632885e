import type { Preferences } from '@bank/contract';
import { useMutationState, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../api';
import { useSessionState } from './useClient';

/**
 * Returns the server's preferences overlaid with the changes still being saved. A refetch therefore cannot undo a
 * pending change, and a failed change needs no rollback.
 */
export function useStoredPreferences(): Preferences | undefined {
  const { preferences } = useApi();
  const isSignedIn = useSessionState(({ status }) => status === 'signed_in');
  const { data } = useQuery(preferences.getPreferences.queryOptions({ enabled: isSignedIn }));
  const pendingChanges = useMutationState({
    filters: { mutationKey: preferences.updatePreferences.mutationKey(), status: 'pending' },
    select: ({ state }) => state.variables as Partial<Preferences>,
  });
  return useMemo(
    () => data && pendingChanges.reduce<Preferences>((merged, changes) => ({ ...merged, ...changes }), data),
    [data, pendingChanges],
  );
}
