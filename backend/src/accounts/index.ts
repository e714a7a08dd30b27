import { checkUsernameContract, createAccountContract } from '@fuelmark/domain/accounts';
import { definePublicCallable, type FunctionMap, requireAuth } from '../platform/callable';
import { createAccount } from './createAccount';
import { findUserIdByUsername } from './usernames';

export function createAccountFunctions(): FunctionMap {
  return {
    checkUsername: definePublicCallable(checkUsernameContract, async ({ input }) => ({
      isAvailable: (await findUserIdByUsername(input.username)) === null,
    })),
    createAccount: definePublicCallable(createAccountContract, ({ input, auth, now }) =>
      createAccount(requireAuth(auth).uid, input.username, now),
    ),
  };
}
