import { isTombstone } from '@fuelmark/domain/sync';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ButtonRow,
  Card,
  ConfirmSheet,
  Row,
  RowIcon,
  Stack,
  Text,
} from '../../components/ui';
import { useQueueActionMutation } from '../../hooks/sync/useSyncQueue';
import { joinDetails } from '../../i18n/format';
import type { QueueItem } from '../../services/sync/queueItem';

function findRecordName(item: QueueItem): string | undefined {
  const record: { id?: string; name?: string; title?: string } =
    item.kind === 'record' ? item.record : {};
  return record.name ?? record.title;
}

export function QueueItemCard({ item }: { item: QueueItem }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const queueAction = useQueueActionMutation();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const isDeletion =
    item.kind === 'record' ? isTombstone(item.record) : item.kind === 'photoDeletion';
  const kindName = t(`sync.kinds.${item.kind === 'record' ? item.collection.name : 'photo'}`);
  const recordName = findRecordName(item);
  return (
    <Card>
      <Row>
        <RowIcon
          icon={item.refusal ? 'alert-circle' : 'cloud-upload'}
          color={item.refusal ? 'danger' : 'info'}
        />
        <Stack gap="xxs" isFlexible>
          <Text variant="row">{recordName ?? kindName}</Text>
          <Text variant="caption">
            {joinDetails(
              recordName && kindName,
              isDeletion && t('sync.deleted'),
              t(item.refusal ? 'common:sync.refused' : 'common:sync.pending'),
            )}
          </Text>
        </Stack>
      </Row>
      {item.refusal && (
        <>
          <Text color="secondaryText">
            {t(item.refusal === 'photoMissing' ? 'sync.photoMissing' : 'sync.refusedByServer')}
          </Text>
          <ButtonRow>
            <Button
              variant="danger"
              size="small"
              label={t('common:discard')}
              onPress={() => setIsDiscarding(true)}
            />
            <Button
              variant="secondary"
              size="small"
              label={t('common:retry')}
              onPress={() => queueAction.mutate({ type: 'retry', item })}
            />
          </ButtonRow>
        </>
      )}
      {isDiscarding && (
        <ConfirmSheet
          title={t('sync.discardTitle')}
          message={t('sync.discardMessage')}
          confirmLabel={t('common:discard')}
          onConfirm={() => queueAction.mutate({ type: 'discard', item })}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Card>
  );
}
