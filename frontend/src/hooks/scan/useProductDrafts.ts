import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createDraftPhotos } from '../../services/products/draftPhotos';
import { type ProductDraft, getProductDraftsStore } from '../../store/productDrafts';
import { useAccountState, useAccountStore } from '../app/useAccountStore';
import { useServices } from '../app/useServices';
import { useSession } from '../app/useSession';
import type { Photo } from '../media/usePhotos';

interface DraftActions {
  findDraft: (barcodeKey: string) => ProductDraft | undefined;
  /** While the draft's lookup is unanswered, another request would only wait for its timeout. */
  isLookupPending: (draft: ProductDraft) => boolean;
  /** Replaces the draft of the same barcode, and its photo. */
  saveDraft: (draft: ProductDraft, photo: Photo | null) => Promise<void>;
  removeDraft: (draft: ProductDraft) => Promise<void>;
  readDraftPhoto: (draft: ProductDraft) => Promise<Photo | null>;
}

export function useProductDrafts(): ProductDraft[] {
  return useAccountState(getProductDraftsStore, (state) => state.drafts);
}

export function useDraftActions(): DraftActions {
  const store = useAccountStore(getProductDraftsStore);
  const photos = createDraftPhotos(useServices().documentFiles, useSession().userId);

  function findDraft(barcodeKey: string): ProductDraft | undefined {
    return store.getState().drafts.find((draft) => draft.barcodeKeys[0] === barcodeKey);
  }

  async function replaceDraft(barcodeKey: string, replacement: ProductDraft | null): Promise<void> {
    const replaced = findDraft(barcodeKey);
    const otherDrafts = store.getState().drafts.filter((draft) => draft !== replaced);
    store.setState({ drafts: replacement ? [replacement, ...otherDrafts] : otherDrafts });
    if (replaced?.photoId && replaced.photoId !== replacement?.photoId)
      await photos.deletePhoto(replaced.photoId);
  }

  return {
    findDraft,
    isLookupPending(draft) {
      const storedDraft = findDraft(draft.barcodeKeys[0]);
      return storedDraft !== undefined && storedDraft.status !== 'unknown';
    },
    async saveDraft(draft, photo) {
      if (photo) await photos.writePhoto(photo);
      await replaceDraft(draft.barcodeKeys[0], { ...draft, photoId: photo?.id ?? null });
    },
    removeDraft: (draft) => replaceDraft(draft.barcodeKeys[0], null),
    readDraftPhoto: (draft) => photos.readPhoto(draft.photoId),
  };
}

export function useDraftPhotoQuery(draft: ProductDraft): UseQueryResult<Photo | null> {
  const { readDraftPhoto } = useDraftActions();
  return useQuery({
    queryKey: ['draftPhoto', draft.photoId],
    queryFn: () => readDraftPhoto(draft),
    networkMode: 'always',
    gcTime: 0,
  });
}
