import { createProFunctions } from '@fuelmark/backend/src/pro';
import { generateWorkoutContract } from '@fuelmark/domain/pro';
import { fakePurchaseVerifier } from '../../../dev/fakes/fakeReceipts';
import { buildAiDependencies } from '../../support/fakeLanguageModel';
import { createInvoker } from '../../support/functions';

export const REQUEST = {
  minutes: 35,
  equipment: ['dumbbells'],
  soreAreas: ['shoulders'],
  finish: 'cardio',
  intensity: 'regular',
};

export function createProInvoker({ model = null, purchaseVerifier = fakePurchaseVerifier } = {}) {
  return createInvoker(createProFunctions({ ...buildAiDependencies(model), purchaseVerifier }));
}

export const invokeCallable = createProInvoker();

export function generateDraft(user, { model = null, previousDraftId = null, ...overrides } = {}) {
  const input = { request: { ...REQUEST, ...overrides }, previousDraftId };
  return createProInvoker({ model })(generateWorkoutContract, user, input);
}
