import { SECOND_MS } from '@fuelmark/domain/dates';
import { setTimeout as sleep } from 'node:timers/promises';

const MAX_ATTEMPT_COUNT = 3;
const INITIAL_BACKOFF_MS = 250;
const RETRYABLE_STATUSES = [429, 503];

/** Retry-After is a number of seconds or an HTTP date. Without it, the delay doubles. */
function getRetryDelayMs(response: Response, attemptCount: number): number {
  const retryAfter = response.headers.get('Retry-After') ?? '';
  if (/^\d+$/.test(retryAfter)) return Number(retryAfter) * SECOND_MS;
  const delayMs = Date.parse(retryAfter) - Date.now();
  return delayMs > 0 ? delayMs : INITIAL_BACKOFF_MS * 2 ** (attemptCount - 1);
}

/** Returns the last response. `timeoutMs` covers all attempts and the reading of its body. */
export async function fetchWithRetries(
  url: string,
  options: RequestInit,
  timeoutMs: number,
): Promise<Response> {
  const deadline = Date.now() + timeoutMs;
  const signal = AbortSignal.timeout(timeoutMs);
  for (let attemptCount = 1; ; attemptCount++) {
    const response = await fetch(url, { ...options, signal });
    const delayMs = getRetryDelayMs(response, attemptCount);
    const shouldRetry =
      RETRYABLE_STATUSES.includes(response.status) &&
      attemptCount < MAX_ATTEMPT_COUNT &&
      Date.now() + delayMs < deadline;
    if (!shouldRetry) return response;
    await response.body?.cancel();
    await sleep(delayMs);
  }
}
