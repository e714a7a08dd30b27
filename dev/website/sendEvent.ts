import {
  computeSignature,
  SIGNATURE_HEADER,
  TIMESTAMP_HEADER,
} from '@fuelmark/backend/src/market/webhookSignature';
import type { WebsiteEventBody } from '@fuelmark/domain/website';
import { getPort, PROJECT_ID } from '../emulatorSettings';
import { DEVELOPMENT_WEBHOOK_SECRET } from './webhookSecret';

export function getWebhookUrl(): string {
  return `http://127.0.0.1:${getPort('functions')}/${PROJECT_ID}/us-central1/websiteWebhook`;
}

export function buildSignedRequest(event: object, signedAt = Date.now()): RequestInit {
  const body = JSON.stringify(event);
  const timestamp = String(signedAt);
  return {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      [TIMESTAMP_HEADER]: timestamp,
      [SIGNATURE_HEADER]: computeSignature(DEVELOPMENT_WEBHOOK_SECRET.getValue(), timestamp, body),
    },
    body,
  };
}

/** Delivers `event` to the webhook in the Functions emulator. */
export async function sendEvent(event: WebsiteEventBody): Promise<void> {
  const response = await fetch(getWebhookUrl(), buildSignedRequest(event));
  if (!response.ok) {
    throw new Error(`The webhook returned status=${response.status}: ${await response.text()}`);
  }
}
