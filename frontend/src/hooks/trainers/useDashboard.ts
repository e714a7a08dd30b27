import { isConnectionError } from '@fuelmark/domain/errors';
import {
  type ClientActivity,
  type ClientLink,
  type Dashboard,
  endClientLinkContract,
  getClientActivityContract,
  getTrainerDashboardContract,
  inviteClientContract,
} from '@fuelmark/domain/trainers';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { callFunction } from '../../services/firebase/callFunction';
import { fetchClientLink } from '../../services/trainers/trainerQueries';
import { useToday } from '../app/useClock';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';
import type { Loadable } from '../data/loadable';
import { type CallableMutation, useCallableMutation, useCallableQuery } from '../data/useCallable';
import { useOpenRequestSummaryQuery } from '../directory/useContactRequests';
import { REFERRALS_KEY } from '../referrals/useReferrals';

export const DASHBOARD_KEY = [getTrainerDashboardContract.name];

export function useDashboardQuery(): Loadable<Dashboard> {
  return useCallableQuery(getTrainerDashboardContract, { today: useToday() });
}

/** Returns a function that refetches everything on the dashboard. */
export function useRefreshDashboard(): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const refetchRequests = useOpenRequestSummaryQuery().refetch;
  return () =>
    Promise.all([
      queryClient.invalidateQueries({ queryKey: DASHBOARD_KEY }),
      queryClient.invalidateQueries({ queryKey: REFERRALS_KEY }),
      refetchRequests(),
    ]);
}

/** A client's data leaves the cache with the screen, and is hidden once the server refuses it. */
export function useClientActivityQuery(clientId: string): Loadable<ClientActivity> {
  const { functions } = useSession();
  const queryClient = useQueryClient();
  const input = { clientId, today: useToday() };
  const { data, error, refetch } = useQuery({
    queryKey: [getClientActivityContract.name, input],
    queryFn: () => callFunction(functions, getClientActivityContract, input),
    gcTime: 0,
  });
  const isRefused = error !== null && !isConnectionError(error);
  useEffect(() => {
    // The dashboard may still list a client who has ended the link.
    if (isRefused) void queryClient.invalidateQueries({ queryKey: DASHBOARD_KEY });
  }, [isRefused, queryClient]);
  return { data: isRefused ? undefined : data, error, refetch };
}

/** Returns the user's link, as a trainer, to `clientId`. It is invalidated with the dashboard. */
export function useClientLinkQuery(clientId: string): Loadable<ClientLink | null> {
  const { firestore, userId } = useSession();
  return useQuery({
    queryKey: [...DASHBOARD_KEY, 'clientLink', clientId],
    queryFn: () => fetchClientLink(firestore, { trainerId: userId, clientId }),
  });
}

export function useInviteClientMutation(): CallableMutation<typeof inviteClientContract> {
  return useCallableMutation(inviteClientContract, {
    invalidatedKeys: [DASHBOARD_KEY],
    meta: INLINE_ERROR,
  });
}

/** `onSuccess` runs even if the refetched dashboard has unmounted the caller. */
export function useRemoveClientMutation(
  onSuccess?: () => void,
): CallableMutation<typeof endClientLinkContract> {
  return useCallableMutation(endClientLinkContract, {
    invalidatedKeys: [DASHBOARD_KEY],
    onSuccess,
  });
}
