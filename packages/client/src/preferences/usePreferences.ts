import { DEFAULT_PREFERENCES, type Preferences, type WidgetKey } from '@bank/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../api';
import { useSessionState, useStoredPreferences, useToast } from '../session';
import { sortWidgets } from './widgets';

/** Until the user's preferences are loaded, returns the defaults with the last used language and theme. */
export function usePreferences(): Preferences {
  const preferences = useStoredPreferences();
  const language = useSessionState((state) => state.language);
  const theme = useSessionState((state) => state.theme);
  return useMemo(() => preferences ?? { ...DEFAULT_PREFERENCES, language, theme }, [preferences, language, theme]);
}

/** A change takes effect at once. If it cannot be saved, it is undone and a toast gives the reason. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const { preferences } = useApi();
  const queryClient = useQueryClient();
  const { showError } = useToast();
  return useMutation(
    preferences.updatePreferences.mutationOptions({
      // Mutations of one scope are sent in order.
      scope: { id: 'preferences' },
      onSuccess: (savedPreferences) =>
        queryClient.setQueryData(preferences.getPreferences.queryKey(), savedPreferences),
      onError: showError,
    }),
  ).mutate;
}

export function useVisibleWidgetKeys(): WidgetKey[] {
  const { widgets } = usePreferences();
  return useMemo(() => sortWidgets(widgets).flatMap(({ key, visible }) => (visible ? [key] : [])), [widgets]);
}
