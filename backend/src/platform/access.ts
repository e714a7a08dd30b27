import { hasProAccess, hasTrainerAccess, type User } from '@fuelmark/domain/accounts';
import { AppError } from '@fuelmark/domain/errors';
import { getUserReference } from './firestore';

/** Every level requires an active account. `contributor` is a member who is not suspended. */
export type AccessLevel = 'member' | 'contributor' | 'pro' | 'trainer' | 'admin';

const LEVELS_OPEN_WHILE_SUSPENDED: readonly AccessLevel[] = ['member', 'pro'];

/** Reads plan and role from the user document, because ID tokens outlive changes to them. */
export async function authorizeUser(
  userId: string,
  access: AccessLevel,
  now: number,
): Promise<User> {
  const user = (await getUserReference(userId).get()).data();
  if (!user?.isActive) {
    throw new AppError('accountInactive', 'The user document is missing or has isActive false.');
  }
  if (user.isSuspended && !LEVELS_OPEN_WHILE_SUSPENDED.includes(access)) {
    throw new AppError('accountSuspended', `access=${access} requires isSuspended false.`);
  }
  if (access === 'pro' && !hasProAccess(user, now)) {
    throw new AppError('proPlanRequired', 'access=pro requires an active pro or trainer plan.');
  }
  if (access === 'trainer' && !hasTrainerAccess(user, now)) {
    throw new AppError(
      'trainerAccessRequired',
      'access=trainer requires the trainer role and plan.',
    );
  }
  if (access === 'admin' && user.role !== 'admin') {
    throw new AppError('adminRoleRequired', `access=admin refuses role=${user.role}.`);
  }
  return user;
}
