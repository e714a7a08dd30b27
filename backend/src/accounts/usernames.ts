import { getUsernameKey } from '@fuelmark/domain/accounts';
import { getCollection, type TypedDocument } from '../platform/firestore';

interface UsernameReservation {
  userId: string;
}

export function getUsernameReference(username: string): TypedDocument<UsernameReservation> {
  return getCollection<UsernameReservation>('usernames').doc(getUsernameKey(username));
}

/** Matches `username` ignoring case. */
export async function findUserIdByUsername(username: string): Promise<string | null> {
  return (await getUsernameReference(username).get()).data()?.userId ?? null;
}
