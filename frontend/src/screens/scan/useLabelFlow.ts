import { isConnectionError } from '@fuelmark/domain/errors';
import { useEffect, useEffectEvent, useState } from 'react';
import { type Photo, type PhotoSource, usePickPhotoMutation } from '../../hooks/media/usePhotos';
import { useReadLabelMutation } from '../../hooks/scan/useLabelSubmission';
import { useDraftActions, useDraftPhotoQuery } from '../../hooks/scan/useProductDrafts';
import type { ProductDraft } from '../../store/productDrafts';
import { showErrorToast } from '../../store/toast';

interface LabelFlow {
  step: 'photo' | 'confirmation';
  photo: Photo | null;
  /** True when `photo` was saved with the draft, to be read later. */
  isReadingDeferred: boolean;
  reading: ReturnType<typeof useReadLabelMutation>;
  pickPhoto: (source: PhotoSource) => void;
  skipPhoto: () => void;
}

/** Takes and reads the ingredient photo. Without a connection the photo is saved with the draft. */
export function useLabelFlow(
  draft: ProductDraft,
  onTextRead: (ingredientsText: string) => void,
): LabelFlow {
  const { isLookupPending, saveDraft } = useDraftActions();
  const picker = usePickPhotoMutation('document');
  const reading = useReadLabelMutation('ingredients');
  const draftPhoto = useDraftPhotoQuery(draft).data ?? null;
  const [newPhoto, setNewPhoto] = useState<Photo | null>(null);
  const [step, setStep] = useState<LabelFlow['step']>(draft.label ? 'confirmation' : 'photo');
  const [deferredPhoto, setDeferredPhoto] = useState<Photo | null>(null);

  function deferReading(photo: Photo): void {
    saveDraft(draft, photo).then(() => {
      reading.reset();
      setDeferredPhoto(photo);
      setStep('confirmation');
    }, showErrorToast);
  }

  function readPhoto(photo: Photo): void {
    reading.mutate(photo, {
      onSuccess: ({ ingredientsText }) => {
        onTextRead(ingredientsText);
        setStep('confirmation');
      },
      onError: (error) => {
        if (isConnectionError(error)) deferReading(photo);
      },
    });
  }

  const readDraftPhoto = useEffectEvent(readPhoto);
  const unreadPhoto = draft.label ? null : draftPhoto;
  useEffect(() => {
    if (unreadPhoto) readDraftPhoto(unreadPhoto);
  }, [unreadPhoto]);

  const currentPhoto = newPhoto ?? draftPhoto;
  return {
    step,
    photo: currentPhoto,
    isReadingDeferred: currentPhoto !== null && currentPhoto === deferredPhoto,
    reading,
    pickPhoto: (source) =>
      picker.mutate(source, {
        onSuccess: (photo) => {
          if (!photo) return;
          setNewPhoto(photo);
          if (isLookupPending(draft)) deferReading(photo);
          else readPhoto(photo);
        },
      }),
    skipPhoto() {
      // A late reply must not replace what the user types.
      reading.reset();
      setNewPhoto(null);
      setStep('confirmation');
    },
  };
}
