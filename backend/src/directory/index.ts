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

export function createDirectoryFunctions(): FunctionMap {
  return {
    applyForVerification: defineCallable(
      applyForVerificationContract,
      { access: 'contributor' },
      applyForVerification,
    ),
    updateDirectoryProfile: defineCallable(
      updateDirectoryProfileContract,
      { access: 'contributor' },
      updateDirectoryProfile,
    ),
    sendContactRequest: defineCallable(
      sendContactRequestContract,
      { access: 'contributor' },
      sendContactRequest,
    ),
    answerContactRequest: defineCallable(
      answerContactRequestContract,
      { access: 'contributor' },
      answerContactRequest,
    ),
    reviewVerification: defineCallable(
      reviewVerificationContract,
      { access: 'admin' },
      reviewVerification,
    ),

    refreshProfileVisibility: onDocumentWritten(
      { ...TRIGGER_OPTIONS, document: 'suspensions/{userId}' },
      redactErrors('refreshProfileVisibility', ({ params }) =>
        refreshProfileVisibility(params.userId),
      ),
    ),
  };
}
