import type {
  DirectoryProfile,
  VerificationRequest,
  VerificationState,
} from '@fuelmark/domain/directory';
import { orderBy, query, where } from 'firebase/firestore';
import { fetchDocument, type Firestore, getCollection, type Query } from '../firebase/firestore';

export interface Verification {
  request: VerificationRequest;
  profile: DirectoryProfile;
}

/** Returns null if the user has never applied. */
export async function fetchVerification(
  firestore: Firestore,
  userId: string,
): Promise<Verification | null> {
  const [request, profile] = await Promise.all([
    fetchDocument<VerificationRequest>(firestore, `verificationRequests/${userId}`),
    fetchDocument<DirectoryProfile>(firestore, `directoryProfiles/${userId}`),
  ]);
  return request && profile && { request, profile };
}

/** Pending requests are a queue, oldest first. Decided ones are newest first. */
export function buildVerificationRequestsQuery(
  firestore: Firestore,
  state: VerificationState,
): Query<VerificationRequest> {
  return query(
    getCollection<VerificationRequest>(firestore, 'verificationRequests'),
    where('state', '==', state),
    orderBy('submittedAt', state === 'pending' ? 'asc' : 'desc'),
  );
}
