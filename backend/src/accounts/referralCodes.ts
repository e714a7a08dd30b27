import type { User } from '@fuelmark/domain/accounts';
import { randomInt } from 'node:crypto';
import { getCollection } from '../platform/firestore';

/** Omits 0, 1, I and O, which are confused when a code is typed. */
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;

async function findUserByCode(code: string): Promise<User | undefined> {
  const users = await getCollection<User>('users').where('referralCode', '==', code).limit(1).get();
  return users.docs[0]?.data();
}

/** Returns null for an unknown `code`, and for an account that is being deleted. */
export async function findCodeOwner(code: string): Promise<User | null> {
  const owner = await findUserByCode(code);
  return owner?.isActive ? owner : null;
}

export async function generateReferralCode(): Promise<string> {
  const code = Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
  return (await findUserByCode(code)) ? generateReferralCode() : code;
}
