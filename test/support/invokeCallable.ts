import type { Callable, FunctionMap } from '@fuelmark/backend/src/platform/callable';
import { getUsernameKey, type User } from '@fuelmark/domain/accounts';
import type { Contract } from '@fuelmark/domain/contracts';
import { getFirestore } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/v2/https';
import type { z } from 'zod';
import { buildTestUser } from './buildTestUser';

export async function createUser(overrides: Partial<User> = {}): Promise<User> {
  const user = buildTestUser(overrides);
  const firestore = getFirestore();
  await firestore
    .batch()
    .set(firestore.doc(`users/${user.id}`), user)
    .set(firestore.doc(`usernames/${getUsernameKey(user.username)}`), { userId: user.id })
    .commit();
  return user;
}

export function createUsers(userCount: number): Promise<User[]> {
  return Promise.all(Array.from({ length: userCount }, () => createUser()));
}

/** Returns a function that runs one of `functions` in this process, as `caller` or signed out. */
export function createInvoker(functions: FunctionMap) {
  return async <Request extends z.ZodType, Response extends z.ZodType>(
    contract: Contract<Request, Response>,
    caller: { id: string; signedInAt?: number } | null,
    data: z.input<Request>,
  ): Promise<z.output<Response>> => {
    const auth = caller && {
      uid: caller.id,
      token: { auth_time: (caller.signedInAt ?? Date.now()) / 1000 },
    };
    const request = { data, auth: auth ?? undefined } as CallableRequest;
    return contract.response.parse(await (functions[contract.name] as Callable).run(request));
  };
}
