import type { Profile, User } from '@fuelmark/domain/accounts';
import { doc, type Firestore, runTransaction } from 'firebase/firestore';
import { type Observer, watchDocument } from '../firebase/firestore';
import { sendRequest } from '../firebase/sendRequest';

export function watchUser(
  firestore: Firestore,
  userId: string,
  observer: Observer<User | null>,
): () => void {
  return watchDocument(firestore, `users/${userId}`, observer);
}

/** Uses a transaction, so that the app never shows a change that the server has not stored. */
export async function updateProfile(
  firestore: Firestore,
  userId: string,
  changes: Partial<Profile>,
): Promise<void> {
  await sendRequest(() =>
    runTransaction(firestore, async (transaction) =>
      transaction.update(doc(firestore, 'users', userId), changes),
    ),
  );
}
