import { useErrorMessage, useTranslation } from '@bank/client/i18n';
import type { FetchStatus } from '@tanstack/react-query';
import { CircleAlert, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState, Notice, Skeleton } from './Feedback';

export interface QueryStatus<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => unknown;
}

interface QueryStateProps<Data> {
  query: QueryStatus<Data>;
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, offline and error states of `query`. Cached data stays visible during a refresh. */
export function QueryState<Data>({ query, isCompact, children }: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const errorMessage = query.error ? getErrorMessage(query.error) : null;
  const retryButton = (
    <Button isPending={query.fetchStatus === 'fetching'} onClick={() => query.refetch()}>
      {t('common.retry')}
    </Button>
  );

  if (query.data !== undefined) {
    return (
      <>
        {errorMessage && (
          <Notice tone="warning" title={t('desktop.states.refreshFailed')} action={retryButton}>
            {errorMessage}
          </Notice>
        )}
        {children(query.data)}
      </>
    );
  }
  if (query.fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={isCompact ? undefined : WifiOff}
        title={t('ui.notCached.title')}
        message={t('ui.notCached.message')}
        isCompact={isCompact}
      />
    );
  }
  if (errorMessage) {
    return (
      <EmptyState
        icon={isCompact ? undefined : CircleAlert}
        tone="danger"
        title={t('ui.loadFailed')}
        message={errorMessage}
        action={retryButton}
        isCompact={isCompact}
      />
    );
  }
  return <Skeleton rowCount={isCompact ? 3 : 6} />;
}
