import {
  type Earnings,
  markReferralsPaidContract,
  type Referral,
  type ReferralState,
} from '@fuelmark/domain/referrals';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  buildReferralsByStateQuery,
  buildTrainerReferralsQuery,
  fetchEarnings,
} from '../../services/referrals/referralQueries';
import { useSession } from '../app/useSession';
import type { Loadable, Paged } from '../data/loadable';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';
import { usePagedQuery } from '../data/usePagedQuery';

/** The prefix of every query of shares and earnings. */
export const REFERRALS_KEY = ['referrals'];

export function useEarningsQuery(): Loadable<Earnings[]> {
  const { firestore, userId } = useSession();
  return useQuery({
    queryKey: [...REFERRALS_KEY, 'earnings'],
    queryFn: () => fetchEarnings(firestore, userId),
  });
}

export function useOwnReferralsQuery(pageSize?: number): Paged<Referral> {
  const { userId } = useSession();
  return usePagedQuery({
    queryKey: [...REFERRALS_KEY, 'own', pageSize],
    buildQuery: (firestore) => buildTrainerReferralsQuery(firestore, userId),
    pageSize,
  });
}

export function useReferralsByStateQuery(state: ReferralState): Paged<Referral> {
  return usePagedQuery({
    queryKey: [...REFERRALS_KEY, 'byState', state],
    buildQuery: (firestore) => buildReferralsByStateQuery(firestore, state),
  });
}

export function useMarkReferralsPaidMutation(): CallableMutation<typeof markReferralsPaidContract> {
  const queryClient = useQueryClient();
  return useCallableMutation(markReferralsPaidContract, {
    // Also after a failure: `referralVoid` means that the list is out of date.
    onSettled: () => queryClient.invalidateQueries({ queryKey: REFERRALS_KEY }),
  });
}
