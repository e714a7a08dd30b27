import { AppError } from '@fuelmark/domain/errors';
import { analyzePlateContract, type PlateItem } from '@fuelmark/domain/plates';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { callFunction } from '../../services/firebase/callFunction';
import { useSession } from '../app/useSession';
import type { Photo } from '../media/usePhotos';
import { useAiConsent } from '../pro/useAiConsent';

/** Each request counts toward the hourly limit, so only the user's Retry repeats it. */
export function usePlateEstimateQuery(photo: Photo): UseQueryResult<PlateItem[]> {
  const { functions } = useSession();
  const requestConsent = useAiConsent('photo');
  return useQuery({
    queryKey: ['plateEstimate', photo.id],
    staleTime: Infinity,
    networkMode: 'always',
    refetchOnWindowFocus: false,
    queryFn: async () => {
      const consent = await requestConsent();
      if (consent !== 'granted') {
        throw new AppError(
          consent === 'noModel' ? 'modelNotConfigured' : 'aiConsentRequired',
          `The photo was not sent: consent=${consent}.`,
        );
      }
      return (await callFunction(functions, analyzePlateContract, { jpegBase64: photo.base64 }))
        .items;
    },
  });
}
