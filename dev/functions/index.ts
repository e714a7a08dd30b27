import { createFunctions } from '@fuelmark/backend/src/createFunctions';
import { ocrLabelReader } from '@fuelmark/backend/src/labels';
import { initializeApp } from 'firebase-admin/app';
import { fakePurchaseVerifier } from '../fakes/fakeReceipts';
import { DEVELOPMENT_WEBHOOK_SECRET } from '../website/webhookSecret';
import { getDevelopmentModels } from './languageModels';

initializeApp();

export = createFunctions({
  labelReader: ocrLabelReader,
  purchaseVerifier: fakePurchaseVerifier,
  languageModels: getDevelopmentModels(),
  // A bound secret would make the emulator contact Secret Manager.
  modelSecrets: [],
  webhookSecret: DEVELOPMENT_WEBHOOK_SECRET,
});
