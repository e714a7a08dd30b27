import {
  answerContactRequestContract,
  type ContactRequest,
  sendContactRequestContract,
} from '@fuelmark/domain/directory';
import { useQuery } from '@tanstack/react-query';
import {
  buildContactRequestsQuery,
  type ContactRequestFilter,
  fetchLatestRequest,
  fetchOpenRequestSummary,
  type OpenRequestSummary,
} from '../../services/directory/contactRequestQueries';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';
import type { Loadable, Paged } from '../data/loadable';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';
import { usePagedQuery } from '../data/usePagedQuery';

export type { ContactRequestFilter };

const CONTACT_REQUESTS_KEY = ['contactRequests'];

export function useContactRequestsQuery(filter: ContactRequestFilter): Paged<ContactRequest> {
  const { userId } = useSession();
  return usePagedQuery({
    queryKey: [...CONTACT_REQUESTS_KEY, filter],
    buildQuery: (firestore) => buildContactRequestsQuery(firestore, userId, filter),
  });
}

/** The requests that wait for the signed-in trainer's or studio's answer. */
export function useOpenRequestSummaryQuery(): Loadable<OpenRequestSummary> {
  const { firestore, userId } = useSession();
  return useQuery({
    queryKey: [...CONTACT_REQUESTS_KEY, 'summary'],
    queryFn: () => fetchOpenRequestSummary(firestore, userId),
  });
}

/** The signed-in user's latest request to `recipientId`. */
export function useLatestRequestQuery(recipientId: string): Loadable<ContactRequest | null> {
  const { firestore, userId } = useSession();
  return useQuery({
    queryKey: [...CONTACT_REQUESTS_KEY, 'latest', recipientId],
    queryFn: () => fetchLatestRequest(firestore, userId, recipientId),
  });
}

export function useSendRequestMutation(): CallableMutation<typeof sendContactRequestContract> {
  return useCallableMutation(sendContactRequestContract, {
    meta: INLINE_ERROR,
    invalidatedKeys: [CONTACT_REQUESTS_KEY],
  });
}

export function useAnswerRequestMutation(): CallableMutation<typeof answerContactRequestContract> {
  return useCallableMutation(answerContactRequestContract, {
    meta: INLINE_ERROR,
    invalidatedKeys: [CONTACT_REQUESTS_KEY],
  });
}
