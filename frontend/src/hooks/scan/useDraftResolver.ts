import { SECOND_MS } from '@fuelmark/domain/dates';
import { isConnectionError } from '@fuelmark/domain/errors';
import { buildScanEvent, type Product, scanEventsCollection } from '@fuelmark/domain/products';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { findProductByBarcode } from '../../services/products/productQueries';
import type { ProductDraft } from '../../store/productDrafts';
import { showToast } from '../../store/toast';
import { useSession } from '../app/useSession';
import { cacheProduct } from '../products/useProducts';
import { useCreateProduct } from './useLabelSubmission';
import { useDraftActions, useProductDrafts } from './useProductDrafts';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Resolves offline drafts at the start, on reconnection, on foreground and at intervals. */
export function useDraftResolver(): void {
  const { t } = useTranslation(['scan', 'common']);
  const { firestore, sync } = useSession();
  const queryClient = useQueryClient();
  const { findDraft, readDraftPhoto, removeDraft, saveDraft } = useDraftActions();
  const createProduct = useCreateProduct();
  const pendingDrafts = useProductDrafts().filter((draft) => draft.status !== 'unknown');

  async function findOrCreateProduct(draft: ProductDraft): Promise<Product | null> {
    const existing = await findProductByBarcode(firestore, draft.barcodeKeys);
    if (draft.status === 'confirmed' && draft.label) {
      // Also for an existing product: it may be this draft's own, whose response was lost.
      const barcodeKeys = existing ? ([existing.id] as [string]) : draft.barcodeKeys;
      const photo = await readDraftPhoto(draft);
      return (await createProduct({ draft: { ...draft, barcodeKeys }, label: draft.label, photo }))
        .product;
    }
    if (existing) {
      cacheProduct(queryClient, existing);
      await sync.saveRecord(
        scanEventsCollection,
        buildScanEvent(existing, {
          id: draft.scanEventId,
          at: draft.scannedAt,
          createdProduct: false,
        }),
      );
      await removeDraft(draft);
    }
    return existing;
  }

  async function resolveDraft(draft: ProductDraft): Promise<void> {
    // A refused label goes back to the user, who sees the reason on confirming it again.
    const product = await findOrCreateProduct(draft).catch((error) =>
      isConnectionError(error) ? Promise.reject(error) : null,
    );
    if (product) {
      showToast({
        message: t('drafts.resolved', {
          name: product.name,
          tier: t(`common:tiers.${product.tier}`),
        }),
      });
    } else if (findDraft(draft.barcodeKeys[0]) === draft) {
      await saveDraft({ ...draft, status: 'unknown' }, await readDraftPhoto(draft));
      showToast({ message: t('drafts.needsConfirmation') });
    }
  }

  useQuery({
    queryKey: ['draftResolution'],
    enabled: pendingDrafts.length > 0,
    staleTime: 0,
    refetchInterval: RETRY_INTERVAL_MS,
    queryFn: async () => {
      for (const draft of pendingDrafts) await resolveDraft(draft);
      return null;
    },
  });
}
