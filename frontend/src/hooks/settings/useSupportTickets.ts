import {
  closeSupportTicketContract,
  submitSupportTicketContract,
  type SupportTicket,
} from '@fuelmark/domain/support';
import { buildTicketsQuery } from '../../services/support/ticketQueries';
import { INLINE_ERROR } from '../data/createQueryClient';
import type { Paged } from '../data/loadable';
import { type CallableMutation, useCallableMutation } from '../data/useCallable';
import { usePagedQuery } from '../data/usePagedQuery';

const TICKETS_KEY = ['supportTickets'];

export function useSupportTicketsQuery(status: SupportTicket['status']): Paged<SupportTicket> {
  return usePagedQuery({
    queryKey: [...TICKETS_KEY, status],
    buildQuery: (firestore) => buildTicketsQuery(firestore, status),
  });
}

export function useSubmitTicketMutation(): CallableMutation<typeof submitSupportTicketContract> {
  return useCallableMutation(submitSupportTicketContract, {
    meta: INLINE_ERROR,
    invalidatedKeys: [TICKETS_KEY],
  });
}

export function useCloseTicketMutation(): CallableMutation<typeof closeSupportTicketContract> {
  return useCallableMutation(closeSupportTicketContract, { invalidatedKeys: [TICKETS_KEY] });
}
