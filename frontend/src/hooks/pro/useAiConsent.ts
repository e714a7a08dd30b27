import { MINUTE_MS } from '@fuelmark/domain/dates';
import { type AiFeature, getModelAvailabilityContract } from '@fuelmark/domain/pro';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { callFunction } from '../../services/firebase/callFunction';
import { getAiConsentStore, useProSheetsStore } from '../../store/proSheets';
import { useUser } from '../accounts/useUser';
import { useAccountStore } from '../app/useAccountStore';
import { useSession } from '../app/useSession';

const AVAILABILITY_STALE_TIME_MS = 30 * MINUTE_MS;

type ConsentStatus = 'granted' | 'declined' | 'noModel';

/**
 * Returns a function to await before each AI request; it opens the consent sheet when needed.
 * After a refusal only `photo` asks again, because it has no built-in alternative.
 */
export function useAiConsent(feature: AiFeature): () => Promise<ConsentStatus> {
  const { functions } = useSession();
  const queryClient = useQueryClient();
  const { hasAiConsent } = useUser();
  const consentStore = useAccountStore(getAiConsentStore);
  const availabilityQuery = queryOptions({
    queryKey: [getModelAvailabilityContract.name],
    queryFn: () => callFunction(functions, getModelAvailabilityContract, {}),
    staleTime: AVAILABILITY_STALE_TIME_MS,
    // Offline, fetchQuery must fail instead of waiting for a connection.
    networkMode: 'always',
  });
  // Prefetches while the user fills in the form.
  useQuery({ ...availabilityQuery, notifyOnChangeProps: [] });

  return async () => {
    const availability = await queryClient.fetchQuery(availabilityQuery);
    if (!availability[feature]) return 'noModel';
    if (hasAiConsent) return 'granted';
    if (feature !== 'photo' && consentStore.getState().hasAnswered) return 'declined';
    const isGranted = await new Promise<boolean>((onAnswer) =>
      useProSheetsStore.setState({ consentRequest: { feature, onAnswer } }),
    );
    return isGranted ? 'granted' : 'declined';
  };
}
