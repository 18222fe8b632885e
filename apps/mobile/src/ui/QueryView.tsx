import { getErrorCode } from '@bank/client/api';
import { useErrorMessage } from '@bank/client/i18n';
import { useIsOnline } from '@bank/client/session';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** The part of a TanStack Query result that decides what a screen shows. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeletonRowCount?: number;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, cached or fresh. Without data it renders the offline, error or loading state. */
export function QueryView<Data>({ query, skeletonRowCount, children }: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline)
    return <EmptyState icon={WifiOff} title={t('ui.notCached.title')} message={t('ui.notCached.message')} />;
  if (!query.error) return <Skeleton rowCount={skeletonRowCount} />;
  if (getErrorCode(query.error) === 'NOT_FOUND') {
    return <EmptyState icon={SearchX} title={t('common.notFound.title')} message={t('common.notFound.message')} />;
  }
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('ui.loadFailed')}
      message={getErrorMessage(query.error)}
      action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
    />
  );
}
