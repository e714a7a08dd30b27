import { initializeApp } from 'firebase-admin/app';
import path from 'node:path';
import { createConfiguredModel } from './ai';
import { createFunctions } from './createFunctions';
import { ocrLabelReader } from './labels';
import { createManagedWebhookSecret } from './market';
import { refusingPurchaseVerifier } from './pro/purchaseVerifier';

// A deployment loads this module without .env, but AI_BASE_URL decides which secrets it binds.
process.loadEnvFile(path.join(__dirname, '.env'));
initializeApp();

const model = createConfiguredModel(process.env);

export = createFunctions({
  labelReader: ocrLabelReader,
  purchaseVerifier: refusingPurchaseVerifier,
  languageModels: { workout: model, plan: model, photo: model },
  modelSecrets: model ? ['AI_API_KEY'] : [],
  webhookSecret: createManagedWebhookSecret(process.env),
});
