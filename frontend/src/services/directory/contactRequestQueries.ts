import type { ContactRequest } from '@fuelmark/domain/directory';
import { orderBy, query, type QueryConstraint, where } from 'firebase/firestore';
import { fetchCount } from '../firebase/fetchCount';
import { fetchDocuments, type Firestore, getCollection, type Query } from '../firebase/firestore';

/** `open` and `closed` are received requests. */
export type ContactRequestFilter = 'open' | 'closed' | 'sent';

export interface OpenRequestSummary {
  count: number;
  /** Null when `count` is 0. */
  newestAt: number | null;
}

function buildNewestFirstQuery(
  firestore: Firestore,
  ...filters: QueryConstraint[]
): Query<ContactRequest> {
  const requests = getCollection<ContactRequest>(firestore, 'contactRequests');
  return query(requests, ...filters, orderBy('createdAt', 'desc'));
}

export function buildContactRequestsQuery(
  firestore: Firestore,
  userId: string,
  filter: ContactRequestFilter,
): Query<ContactRequest> {
  if (filter === 'sent') return buildNewestFirstQuery(firestore, where('senderId', '==', userId));
  return buildNewestFirstQuery(
    firestore,
    where('recipientId', '==', userId),
    where('status', 'in', filter === 'open' ? ['open'] : ['answered', 'declined']),
  );
}

export async function fetchOpenRequestSummary(
  firestore: Firestore,
  recipientId: string,
): Promise<OpenRequestSummary> {
  const openRequests = buildContactRequestsQuery(firestore, recipientId, 'open');
  const [count, [newest]] = await Promise.all([
    fetchCount(openRequests),
    fetchDocuments(openRequests, 1),
  ]);
  return { count, newestAt: newest?.createdAt ?? null };
}

export async function fetchLatestRequest(
  firestore: Firestore,
  senderId: string,
  recipientId: string,
): Promise<ContactRequest | null> {
  const requests = buildNewestFirstQuery(
    firestore,
    where('senderId', '==', senderId),
    where('recipientId', '==', recipientId),
  );
  return (await fetchDocuments(requests, 1))[0] ?? null;
}
