import {
  answerContactRequestContract,
  applyForVerificationContract,
  reviewVerificationContract,
  sendContactRequestContract,
  updateDirectoryProfileContract,
} from '@fuelmark/domain/directory';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { defineCallable, type FunctionMap } from '../platform/callable';
import { redactErrors } from '../platform/redactErrors';
import { TRIGGER_OPTIONS } from '../platform/runtimeOptions';
import { applyForVerification } from './applyForVerification';
import { answerContactRequest, sendContactRequest } from './contactRequests';
import { refreshProfileVisibility, updateDirectoryProfile } from './profiles';
import { reviewVerification } from './reviewVerification';

const CONTRIBUTOR = { access: 'contributor' } as const;
const ADMIN = { access: 'admin' } as const;

export function createDirectoryFunctions(): FunctionMap {
  return {
    applyForVerification: defineCallable(
      applyForVerificationContract,
      CONTRIBUTOR,
      async (call) => {
        await applyForVerification(call);
        return {};
      },
    ),
    updateDirectoryProfile: defineCallable(
      updateDirectoryProfileContract,
      CONTRIBUTOR,
      async (call) => {
        await updateDirectoryProfile(call);
        return {};
      },
    ),
    sendContactRequest: defineCallable(sendContactRequestContract, CONTRIBUTOR, async (call) => {
      await sendContactRequest(call);
      return {};
    }),
    answerContactRequest: defineCallable(
      answerContactRequestContract,
      CONTRIBUTOR,
      async (call) => {
        await answerContactRequest(call);
        return {};
      },
    ),
    reviewVerification: defineCallable(reviewVerificationContract, ADMIN, async (call) => {
      await reviewVerification(call);
      return {};
    }),

    refreshProfileVisibility: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: 'suspensions/{userId}' },
      redactErrors('refreshProfileVisibility', ({ params }) =>
        refreshProfileVisibility(params.userId),
      ),
    ),
  };
}
