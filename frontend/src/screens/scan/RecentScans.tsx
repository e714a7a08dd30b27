import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconTile, ListRow, Row, Stack, Text } from '../../components/ui';
import { useNow } from '../../hooks/app/useClock';
import { useIsCompact } from '../../hooks/app/useIsCompact';
import { useProductDrafts } from '../../hooks/scan/useProductDrafts';
import { useScanHistory } from '../../hooks/scan/useScanHistory';
import { useAppNavigation } from '../../navigation/routes';
import { DraftRow, ScanEventRow } from './ScanRows';

export function RecentScans(): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useAppNavigation();
  const now = useNow();
  const rowCount = useIsCompact() ? 1 : 2;
  const drafts = useProductDrafts();
  const { data: scanEvents } = useScanHistory();
  const rows = [
    ...drafts.map((draft) => <DraftRow key={draft.barcodeKeys[0]} draft={draft} />),
    ...(scanEvents ?? [])
      .filter(
        (scanEvent, index, all) =>
          all.findIndex(({ productId }) => productId === scanEvent.productId) === index,
      )
      .map((scanEvent) => <ScanEventRow key={scanEvent.id} scanEvent={scanEvent} now={now} />),
  ];
  return (
    <Stack gap="none">
      <Row justify="space-between">
        <Text variant="label" role="heading">
          {t('history.recent')}
        </Text>
        <Button
          variant="link"
          label={t('common:seeAll')}
          onPress={() => navigation.navigate('ScanHistory')}
        />
      </Row>
      {rows.slice(0, rowCount)}
      {scanEvents && rows.length === 0 && (
        <ListRow
          title={t('history.emptyTitle')}
          subtitle={t('history.emptyMessage')}
          leading={<IconTile icon="barcode-outline" />}
        />
      )}
    </Stack>
  );
}
