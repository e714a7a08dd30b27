import { type AuthorFields, buildAuthorFields, PUBLIC_ROLES } from '@fuelmark/domain/feed';
import { getFirestore, type Query, type Transaction } from 'firebase-admin/firestore';
import { requireActiveUser } from '../platform/activeUsers';
import { getComments, getPosts } from './collections';

const PAGE_SIZE = 200;

/** Reads inside `transaction`, so that a concurrent role change cannot leave a stale badge. */
export async function readAuthorFields(
  transaction: Transaction,
  userId: string,
): Promise<AuthorFields> {
  return buildAuthorFields(await requireActiveUser(transaction, userId));
}

async function refreshCollection(collection: Query, userId: string): Promise<void> {
  const updatedCount = await getFirestore().runTransaction(async (transaction) => {
    const { authorRole } = await readAuthorFields(transaction, userId);
    const staleRoles = PUBLIC_ROLES.filter((role) => role !== authorRole);
    const { docs } = await transaction.get(
      collection
        .where('authorId', '==', userId)
        .where('authorRole', 'in', staleRoles)
        .limit(PAGE_SIZE),
    );
    for (const { ref } of docs) transaction.update(ref, { authorRole });
    return docs.length;
  });
  if (updatedCount === PAGE_SIZE) await refreshCollection(collection, userId);
}

/** Copies the user's stored role to their posts and comments. Call it after changing `role`. */
export async function refreshAuthorRole(userId: string): Promise<void> {
  await refreshCollection(getPosts(), userId);
  await refreshCollection(getComments(), userId);
}
