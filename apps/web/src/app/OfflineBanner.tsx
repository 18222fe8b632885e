import { usePresentation } from '@bank/client/presentation';
import { notifyManager, useQueryClient } from '@tanstack/react-query';
import { WifiOff } from 'lucide-react';
import { useCallback, useSyncExternalStore } from 'react';
import styles from './SignedInLayout.module.css';

/** Returns the time at which the oldest data on the page was loaded, or Infinity without data. */
function useOldestUpdateTime(): number {
  const cache = useQueryClient().getQueryCache();
  return useSyncExternalStore(
    useCallback((listener: () => void) => cache.subscribe(notifyManager.batchCalls(listener)), [cache]),
    () => Math.min(...cache.findAll({ type: 'active' }).map(({ state }) => state.dataUpdatedAt || Infinity)),
  );
}

export function OfflineBanner() {
  const { t, format } = usePresentation();
  const updateTime = useOldestUpdateTime();
  return (
    <p className={styles.offlineBanner}>
      <WifiOff size={16} />
      {updateTime === Infinity ? t('ui.offline') : t('ui.offlineAsOf', { time: format.formatRecentTime(updateTime) })}
    </p>
  );
}
