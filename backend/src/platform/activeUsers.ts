import type { User } from '@fuelmark/domain/accounts';
import { AppError } from '@fuelmark/domain/errors';
import type { Transaction } from 'firebase-admin/firestore';
import { getUserReference } from './firestore';

/** Returns null once the account's deletion has begun, so that nothing new is written about it. */
export async function readActiveUser(
  transaction: Transaction,
  userId: string | null,
): Promise<User | null> {
  if (!userId) return null;
  const user = (await transaction.get(getUserReference(userId))).data();
  return user?.isActive ? user : null;
}

export async function requireActiveUser(transaction: Transaction, userId: string): Promise<User> {
  const user = await readActiveUser(transaction, userId);
  if (!user) throw new AppError('notFound', 'The user id has no active account.');
  return user;
}
