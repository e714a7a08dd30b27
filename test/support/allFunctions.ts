import { createFunctions } from '@fuelmark/backend/src/createFunctions';
import { ocrLabelReader } from '@fuelmark/backend/src/labels';
import { fakePurchaseVerifier } from '../../dev/fakes/fakeReceipts';
import { DEVELOPMENT_WEBHOOK_SECRET } from '../../dev/website/webhookSecret';
import { buildAiDependencies } from './fakeLanguageModel';

export function createAllFunctions() {
  return createFunctions({
    labelReader: ocrLabelReader,
    purchaseVerifier: fakePurchaseVerifier,
    webhookSecret: DEVELOPMENT_WEBHOOK_SECRET,
    ...buildAiDependencies(null),
  });
}
