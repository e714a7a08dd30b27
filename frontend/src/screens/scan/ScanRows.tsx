import { formatBarcode } from '@fuelmark/domain/barcodes';
import type { ScanEvent } from '@fuelmark/domain/products';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductIcon } from '../../components/products/ProductIcon';
import { TierBadge } from '../../components/products/TierBadge';
import { SyncMark } from '../../components/SyncMark';
import {
  ConfirmSheet,
  type DeleteActionProps,
  IconButton,
  IconTile,
  ListRow,
} from '../../components/ui';
import { useProductQuery } from '../../hooks/products/useProducts';
import { useDraftActions } from '../../hooks/scan/useProductDrafts';
import { formatRelativeTime, joinDetails } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/routes';
import type { ProductDraft } from '../../store/productDrafts';

export function ScanEventRow({
  scanEvent,
  now,
  ...actionProps
}: { scanEvent: ScanEvent; now: number } & DeleteActionProps): ReactElement {
  const { t } = useTranslation('scan');
  const navigation = useAppNavigation();
  const { productId } = scanEvent;
  // The device's copy of the product, when it has one, reflects a re-scoring since the scan.
  const product = useProductQuery(productId, { enabled: false }).data;
  const { name, brand, kind, tier } = product ?? scanEvent;
  const flagCount = product?.flaggedIngredientIds.length ?? scanEvent.flagCount;
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        brand,
        flagCount > 0
          ? t('history.flagCount', { count: flagCount })
          : formatRelativeTime(scanEvent.at, now),
      )}
      leading={<ProductIcon kind={kind} />}
      isDetailWide
      detail={
        <>
          <SyncMark collectionName="scanEvents" recordId={scanEvent.id} />
          <TierBadge tier={tier} />
        </>
      }
      accessibilityHint={joinDetails(t(`tiers.${tier}`, { ns: 'common' }), brand)}
      onPress={() => navigation.navigate('ProductDetail', { productId })}
      {...actionProps}
    />
  );
}

export function DraftRow({ draft }: { draft: ProductDraft }): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useAppNavigation();
  const { removeDraft } = useDraftActions();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { barcodeKeys, status } = draft;
  return (
    <>
      <ListRow
        title={
          draft.label?.name ?? t('drafts.untitled', { barcode: formatBarcode(barcodeKeys[0]) })
        }
        subtitle={t(`drafts.status.${status}`)}
        leading={<IconTile icon={status === 'unknown' ? 'create' : 'time'} color="warning" />}
        trailing={
          <IconButton
            icon="trash-outline"
            variant="muted"
            label={t('drafts.discard')}
            onPress={() => setIsDiscarding(true)}
          />
        }
        onPress={() =>
          status === 'confirmed'
            ? navigation.navigate('ProductDetail', { productId: barcodeKeys[0] })
            : navigation.navigate('AddProduct', { barcodeKeys })
        }
      />
      {isDiscarding && (
        <ConfirmSheet
          title={t('drafts.discardTitle')}
          message={t('drafts.discardMessage')}
          confirmLabel={t('common:discard')}
          onConfirm={() => removeDraft(draft)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
