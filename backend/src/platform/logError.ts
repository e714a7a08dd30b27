import { AppError } from '@fuelmark/domain/errors';
import * as logger from 'firebase-functions/logger';

/** Logs an error's type, code and stack frames. A library's message may quote user data. */
export function logError(functionName: string, error: unknown): void {
  const { name, code, stack } = Object(error) as Partial<Error & { code: unknown }>;
  logger.write({
    severity: 'ERROR',
    message: `${functionName} failed`,
    functionName,
    errorName: name,
    errorCode: code,
    errorMessage: error instanceof AppError ? error.message : null,
    stackFrames: stack?.split('\n').filter((line) => line.startsWith('    at ')),
  });
}
