import { type ProductErrorReport, reportProductErrorContract } from '@fuelmark/domain/products';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { callFunction } from '../../services/firebase/callFunction';
import { useSession } from '../app/useSession';
import { type Photo, usePhotoStore } from '../media/usePhotos';

type ReportWithPhoto = Omit<ProductErrorReport, 'labelPhotoKey'> & { photo: Photo | null };

export function useReportProductErrorMutation(): UseMutationResult<
  unknown,
  Error,
  ReportWithPhoto
> {
  const { functions } = useSession();
  const { uploadPhoto } = usePhotoStore();
  return useMutation({
    mutationFn: async ({ photo, ...report }) =>
      callFunction(functions, reportProductErrorContract, {
        ...report,
        labelPhotoKey: photo && (await uploadPhoto(photo)),
      }),
  });
}
