import { useIsOnline } from '@bank/client/session';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from './theme';

/** The spinner follows the user's pull only, so that a background refetch does not move the content. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const startRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };
  return <RefreshControl refreshing={isRefreshing && isOnline} onRefresh={startRefresh} tintColor={colors.textMuted} />;
}
