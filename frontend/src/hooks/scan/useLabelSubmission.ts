import { type LabelPanel, type LabelReading, readLabelContract } from '@fuelmark/domain/labels';
import { buildMediaKey } from '@fuelmark/domain/media';
import {
  createProductContract,
  type CreateProductResponse,
  type ProductLabel,
  scanEventsCollection,
} from '@fuelmark/domain/products';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { isConnectionError } from '@fuelmark/domain/errors';
import { callFunction } from '../../services/firebase/callFunction';
import type { ProductDraft } from '../../store/productDrafts';
import { showErrorToast } from '../../store/toast';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';
import { type Photo, usePhotoStore } from '../media/usePhotos';
import { cacheProduct } from '../products/useProducts';
import { useDraftActions } from './useProductDrafts';

interface ConfirmedLabel {
  draft: ProductDraft;
  label: ProductLabel;
  photo: Photo | null;
}

export function useReadLabelMutation(
  panel: LabelPanel,
): UseMutationResult<LabelReading, Error, Photo> {
  const { functions } = useSession();
  return useMutation({
    meta: INLINE_ERROR,
    mutationFn: (photo) =>
      callFunction(functions, readLabelContract, { imageBase64: photo.base64, panel }),
  });
}

/** Returns a function that creates the product, queues its label photo and removes the draft. */
export function useCreateProduct(): (confirmed: ConfirmedLabel) => Promise<CreateProductResponse> {
  const { functions, sync, userId } = useSession();
  const queryClient = useQueryClient();
  const { queuePhoto } = usePhotoStore();
  const { removeDraft } = useDraftActions();
  return async ({ draft, label, photo }) => {
    const response = await callFunction(functions, createProductContract, {
      ...label,
      barcode: draft.barcodeKeys[0],
      scanEventId: draft.scanEventId,
      labelPhotoKey: photo && buildMediaKey(userId, photo.id),
    });
    cacheProduct(queryClient, response.product);
    await sync.cache.mergeRecords(scanEventsCollection, [response.scanEvent]);
    if (photo && response.createdProduct) await queuePhoto(photo).catch(showErrorToast);
    await removeDraft(draft);
    return response;
  };
}

/** Resolves to null when there is no connection and the label was saved as a draft. */
export function useConfirmLabelMutation(): UseMutationResult<
  CreateProductResponse | null,
  Error,
  ConfirmedLabel
> {
  const createProduct = useCreateProduct();
  const { isLookupPending, saveDraft } = useDraftActions();
  return useMutation({
    mutationFn: async ({ draft, label, photo }) => {
      try {
        if (!isLookupPending(draft)) return await createProduct({ draft, label, photo });
      } catch (error) {
        if (!isConnectionError(error)) throw error;
      }
      await saveDraft({ ...draft, label, status: 'confirmed' }, photo);
      return null;
    },
  });
}
