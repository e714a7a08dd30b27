import { hasTrainerAccess, type User } from '@fuelmark/domain/accounts';
import { AppError } from '@fuelmark/domain/errors';
import type { Inviter } from '@fuelmark/domain/invites';
import { findCodeOwner } from '../accounts/referralCodes';
import type { CallContext } from '../platform/callable';
import { getUserReference } from '../platform/firestore';

export async function findInviter(code: string, now: number): Promise<Inviter | null> {
  const owner = await findCodeOwner(code);
  return owner && { username: owner.username, isEarningShare: hasTrainerAccess(owner, now) };
}

async function requireInviter(code: string, user: User, now: number): Promise<Inviter> {
  if (code === user.referralCode) {
    throw new AppError('inviteCodeOwn', "code equals the caller's referralCode.");
  }
  const inviter = await findInviter(code, now);
  if (!inviter) throw new AppError('inviteCodeUnknown', 'code matches no active account.');
  return inviter;
}

export async function setInviteCode({
  input: { code },
  user,
  now,
}: CallContext<{ code: string | null }>): Promise<Inviter | null> {
  const inviter = code === null ? null : await requireInviter(code, user, now);
  await getUserReference(user.id).update({ referredByCode: code });
  return inviter;
}
