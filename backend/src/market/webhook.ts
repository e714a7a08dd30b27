import { AppError, type ErrorReason } from '@fuelmark/domain/errors';
import { type WebsiteEvent, websiteEventSchema } from '@fuelmark/domain/website';
import { type HttpsFunction, onRequest, type Request } from 'firebase-functions/v2/https';
import { z } from 'zod';
import { logError } from '../platform/logError';
import { RUNTIME_OPTIONS } from '../platform/runtimeOptions';
import { applyWebsiteEvent } from './applyWebsiteEvent';
import {
  assertValidSignature,
  MAX_CLOCK_SKEW_MS,
  SIGNATURE_HEADER,
  TIMESTAMP_HEADER,
} from './webhookSignature';
import type { WebhookSecret } from './webhookSecret';

const STATUS_BY_REASON: Partial<Record<ErrorReason, number>> = {
  invalidInput: 400,
  permissionDenied: 401,
  notFound: 404,
};

function readEvent(request: Request, secret: string, now: number): WebsiteEvent {
  const signedRequest = {
    timestamp: request.get(TIMESTAMP_HEADER) ?? '',
    signature: request.get(SIGNATURE_HEADER) ?? '',
    // The runtime leaves rawBody unset when the request has no body.
    body: request.rawBody ?? Buffer.alloc(0),
  };
  assertValidSignature(signedRequest, secret, now);
  const { data: event, error } = websiteEventSchema.safeParse(request.body);
  if (error) throw new AppError('invalidInput', z.prettifyError(error));
  // An event from the future would prevail over every real one until that time.
  if (event.occurredAt > now + MAX_CLOCK_SKEW_MS) {
    throw new AppError('invalidInput', `occurredAt=${event.occurredAt} is in the future.`);
  }
  return event;
}

/** Receives the website's events, as docs/webhook.md specifies. */
export function createWebsiteWebhook(secret: WebhookSecret): HttpsFunction {
  const options = { ...RUNTIME_OPTIONS, secrets: secret.secretNames };
  return onRequest(options, async (request, response) => {
    if (request.method !== 'POST') {
      response.status(405).set('Allow', 'POST').json({ error: 'The method must be POST.' });
      return;
    }
    try {
      const now = Date.now();
      await applyWebsiteEvent(readEvent(request, secret.getValue(), now), now);
      response.status(204).end();
    } catch (error) {
      const status = error instanceof AppError && STATUS_BY_REASON[error.reason];
      if (status) {
        response.status(status).json({ error: error.message });
      } else {
        logError('websiteWebhook', error);
        response.status(500).json({ error: 'The event was not processed. Send it again.' });
      }
    }
  });
}
