import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/app/useIsOnline';
import { useQueueItems } from '../hooks/sync/useSyncQueue';
import { useAppNavigation } from '../navigation/routes';
import { Notice, OfflineNotice } from './ui';

/** For screens that work offline: reports refused changes, or else a missing connection. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const refusedCount = useQueueItems().filter((item) => item.refusal).length;
  if (refusedCount > 0) {
    return (
      <Notice
        icon="alert-circle"
        color="danger"
        message={t('sync.refusedCount', { count: refusedCount })}
        action={{ label: t('sync.review'), onPress: () => navigation.navigate('SyncStatus') }}
      />
    );
  }
  return isOnline ? null : <OfflineNotice message={t('sync.offline')} />;
}
