import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import type { Loadable } from '../../hooks/data/loadable';
import { getErrorMessage, getErrorReason } from '../../i18n/messages';
import { EmptyState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

export function OfflineState({ onRetry }: { onRetry?: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      color="warning"
      title={t('offline', { ns: 'errors' })}
      message={t('offlineMessage')}
      action={onRetry && { label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  if (getErrorReason(error) === 'offline') return <OfflineState onRetry={onRetry} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="danger"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

interface QueryViewProps<Data> {
  query: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data or, while it has none, its offline, error or loading state. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) return <OfflineState />;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
