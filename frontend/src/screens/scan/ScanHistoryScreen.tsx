import { scanEventsCollection } from '@fuelmark/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncNotice } from '../../components/SyncNotice';
import {
  EmptyState,
  FixedScreen,
  Header,
  ListCard,
  PagedList,
  Section,
  SwipeToDelete,
} from '../../components/ui';
import { useNow } from '../../hooks/app/useClock';
import { useProductDrafts } from '../../hooks/scan/useProductDrafts';
import { useScanHistory } from '../../hooks/scan/useScanHistory';
import { useSyncedWriter } from '../../hooks/sync/useSyncedWriter';
import type { ScreenProps } from '../../navigation/routes';
import { DraftRow, ScanEventRow } from './ScanRows';

export function ScanHistoryScreen({ navigation }: ScreenProps<'ScanHistory'>): ReactElement {
  const { t } = useTranslation('scan');
  const now = useNow();
  const drafts = useProductDrafts();
  const history = useScanHistory();
  const { deleteWithUndo } = useSyncedWriter(scanEventsCollection);
  return (
    <FixedScreen header={<Header title={t('history.title')} />}>
      <PagedList
        query={history}
        header={
          <>
            <SyncNotice />
            {drafts.length > 0 && (
              <Section title={t('drafts.title')}>
                <ListCard>
                  {drafts.map((draft) => (
                    <DraftRow key={draft.scanEventId} draft={draft} />
                  ))}
                </ListCard>
              </Section>
            )}
          </>
        }
        empty={
          drafts.length === 0 && (
            <EmptyState
              icon="barcode-outline"
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
              action={{ label: t('camera.title'), onPress: navigation.goBack }}
            />
          )
        }
        renderItem={(scanEvent) => (
          <SwipeToDelete
            key={scanEvent.id}
            onDelete={() => deleteWithUndo(scanEvent, t('history.removed'))}
          >
            {(actionProps) => <ScanEventRow scanEvent={scanEvent} now={now} {...actionProps} />}
          </SwipeToDelete>
        )}
      />
    </FixedScreen>
  );
}
