import { logError } from './logError';

/**
 * Wraps a trigger's handler. A failed event must throw to be retried, and the runtime logs what is
 * thrown, so the error is replaced by one that cannot quote user data.
 */
export function redactErrors<Event>(
  functionName: string,
  handleEvent: (event: Event) => Promise<unknown>,
): (event: Event) => Promise<void> {
  return async (event) => {
    try {
      await handleEvent(event);
    } catch (error) {
      logError(functionName, error);
      throw new Error(`${functionName} failed. It will run again.`);
    }
  };
}
