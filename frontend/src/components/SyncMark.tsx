import type { SyncedCollectionName } from '@fuelmark/domain/sync';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useQueueItem } from '../hooks/sync/useSyncQueue';
import { Icon } from './ui';

interface SyncMarkProps {
  collectionName: SyncedCollectionName;
  recordId: string;
}

/** Marks a record that is unsent or refused. */
export function SyncMark({ collectionName, recordId }: SyncMarkProps): ReactNode {
  const { t } = useTranslation();
  const item = useQueueItem(collectionName, recordId);
  if (!item) return null;
  return (
    <View accessible role="img" aria-label={t(item.refusal ? 'sync.refused' : 'sync.pending')}>
      <Icon
        name={item.refusal ? 'alert-circle' : 'cloud-upload-outline'}
        color={item.refusal ? 'danger' : 'secondaryText'}
        size={16}
      />
    </View>
  );
}
