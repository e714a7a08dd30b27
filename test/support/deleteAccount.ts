import { createAccountDataFunctions } from '@fuelmark/backend/src/accountData';
import { continueAccountDeletion } from '@fuelmark/backend/src/accountData/deleteAccount';
import { deleteAccountContract } from '@fuelmark/domain/accountData';
import { createInvoker, readDocument } from './functions';

const invokeCallable = createInvoker(createAccountDataFunctions());

export function startDeletion(user) {
  return invokeCallable(deleteAccountContract, user, {});
}

/** Runs the pages that the trigger would. */
export async function finishDeletion({ id }) {
  while (await readDocument(`accountDeletions/${id}`)) await continueAccountDeletion(id);
}

export async function deleteAccount(user) {
  await startDeletion(user);
  await finishDeletion(user);
}
