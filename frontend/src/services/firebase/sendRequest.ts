import { SECOND_MS } from '@fuelmark/domain/dates';
import { AppError } from '@fuelmark/domain/errors';
import { onlineManager } from '@tanstack/react-query';
import { toAppError } from './toAppError';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Runs a network request. It fails at once while offline, and always with an AppError.
 * A timeout does not cancel the request, so a write must be safe to repeat.
 */
export async function sendRequest<Result>(
  startRequest: () => Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Result> {
  if (!onlineManager.isOnline()) throw new AppError('offline', 'The device has no connection.');
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new AppError('timeout', `No response within timeoutMs=${timeoutMs}.`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([startRequest(), timeout]);
  } catch (error) {
    throw toAppError(error);
  } finally {
    clearTimeout(timer);
  }
}
