import type { SupportTicket } from '@fuelmark/domain/support';
import { orderBy, query, where } from 'firebase/firestore';
import { type Firestore, getCollection, type Query } from '../firebase/firestore';

export function buildTicketsQuery(
  firestore: Firestore,
  status: SupportTicket['status'],
): Query<SupportTicket> {
  return query(
    getCollection<SupportTicket>(firestore, 'supportTickets'),
    where('status', '==', status),
    orderBy('createdAt', 'desc'),
  );
}
