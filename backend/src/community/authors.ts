import type { User } from '@fuelmark/domain/accounts';
import { AppError } from '@fuelmark/domain/errors';
import { type AuthorFields, buildAuthorFields, PUBLIC_ROLES } from '@fuelmark/domain/feed';
import { getFirestore, type Query, type Transaction } from 'firebase-admin/firestore';
import { getUserReference, requireData } from '../platform/firestore';
import { getComments, getPosts } from './collections';

const PAGE_SIZE = 200;

/** Throws `notFound` during account deletion, so that no new document names the user. */
export async function readActiveUser(transaction: Transaction, userId: string): Promise<User> {
  const user = requireData(await transaction.get(getUserReference(userId)));
  if (!user.isActive) throw new AppError('notFound', 'userId has isActive false.');
  return user;
}

/** Reads inside `transaction`, so that a concurrent role change cannot leave a stale badge. */
export async function readAuthorFields(
  transaction: Transaction,
  userId: string,
): Promise<AuthorFields> {
  return buildAuthorFields(await readActiveUser(transaction, userId));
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
