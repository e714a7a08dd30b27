import type { WebhookSecret } from '@fuelmark/backend/src/market/webhookSecret';

/** Names no managed secret, so that the emulator never contacts Secret Manager. */
export const DEVELOPMENT_WEBHOOK_SECRET: WebhookSecret = {
  secretNames: [],
  getValue: () => 'development-webhook-secret',
};
