import type { Report, Suspension } from '@fuelmark/domain/reports';
import { orderBy, query, where } from 'firebase/firestore';
import { fetchDocument, type Firestore, getCollection, type Query } from '../firebase/firestore';

/** The longest waiting first. */
export function buildOpenReportsQuery(firestore: Firestore): Query<Report> {
  return query(
    getCollection<Report>(firestore, 'reports'),
    where('status', '==', 'open'),
    orderBy('openedAt'),
  );
}

export function buildSuspensionsQuery(firestore: Firestore): Query<Suspension> {
  return query(getCollection<Suspension>(firestore, 'suspensions'), orderBy('suspendedAt', 'desc'));
}

export function fetchSuspension(firestore: Firestore, userId: string): Promise<Suspension | null> {
  return fetchDocument(firestore, `suspensions/${userId}`);
}
