import { deleteAccountContract, exportAccountDataContract } from '@fuelmark/domain/accountData';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { defineCallable, definePublicCallable, type FunctionMap } from '../platform/callable';
import { redactErrors } from '../platform/redactErrors';
import { TRIGGER_OPTIONS } from '../platform/runtimeOptions';
import { continueAccountDeletion, startAccountDeletion } from './deleteAccount';
import { exportAccountData } from './exportAccountData';

export function createAccountDataFunctions(): FunctionMap {
  return {
    exportAccountData: defineCallable(
      exportAccountDataContract,
      { access: 'member', concurrency: 10 },
      exportAccountData,
    ),
    deleteAccount: definePublicCallable(deleteAccountContract, startAccountDeletion),
    continueAccountDeletion: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: 'accountDeletions/{userId}', timeoutSeconds: 300 },
      redactErrors('continueAccountDeletion', ({ params }) =>
        continueAccountDeletion(params.userId),
      ),
    ),
  };
}
