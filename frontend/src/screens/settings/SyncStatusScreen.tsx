import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, FixedScreen, Header, List, OfflineNotice } from '../../components/ui';
import { useIsOnline } from '../../hooks/app/useIsOnline';
import { useQueueActionMutation, useQueueItems } from '../../hooks/sync/useSyncQueue';
import { QueueItemCard } from './QueueItemCard';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const isOnline = useIsOnline();
  const items = useQueueItems();
  const queueAction = useQueueActionMutation();
  const hasPendingItems = items.some((item) => item.refusal === null);
  return (
    <FixedScreen
      header={<Header title={t('sync.title')} />}
      footer={
        hasPendingItems && (
          <Button
            icon="sync"
            label={t('sync.syncNow')}
            isDisabled={!isOnline}
            isLoading={queueAction.isPending}
            onPress={() => queueAction.mutate({ type: 'flush' })}
          />
        )
      }
    >
      <List
        layout="cards"
        items={items.map((item) => ({ id: item.key, item }))}
        header={!isOnline && <OfflineNotice message={t('common:sync.offline')} />}
        empty={
          <EmptyState
            icon="cloud-done"
            color="success"
            title={t('sync.upToDate')}
            message={t('sync.upToDateMessage')}
          />
        }
        renderItem={({ item }) => <QueueItemCard key={item.key} item={item} />}
      />
    </FixedScreen>
  );
}
