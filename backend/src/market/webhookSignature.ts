import { MINUTE_MS } from '@fuelmark/domain/dates';
import { AppError } from '@fuelmark/domain/errors';
import { createHmac, timingSafeEqual } from 'node:crypto';

export const TIMESTAMP_HEADER = 'Fuelmark-Timestamp';
export const SIGNATURE_HEADER = 'Fuelmark-Signature';
export const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

interface SignedRequest {
  timestamp: string;
  signature: string;
  body: Buffer;
}

export function computeSignature(secret: string, timestamp: string, body: Buffer | string): string {
  return createHmac('sha256', secret).update(`${timestamp}.`).update(body).digest('hex');
}

export function assertValidSignature(
  { timestamp, signature, body }: SignedRequest,
  secret: string,
  now: number,
): void {
  const expected = Buffer.from(computeSignature(secret, timestamp, body));
  const received = Buffer.from(signature);
  if (received.length !== expected.length || !timingSafeEqual(received, expected)) {
    throw new AppError('permissionDenied', `${SIGNATURE_HEADER} does not match the request.`);
  }
  const isRecent = Math.abs(now - Number(timestamp)) <= MAX_CLOCK_SKEW_MS;
  if (!isRecent) {
    throw new AppError(
      'permissionDenied',
      `${TIMESTAMP_HEADER} must be within ${MAX_CLOCK_SKEW_MS} ms of the server time ${now}.`,
    );
  }
}
