import * as logger from 'firebase-functions/logger';

/** Logs an error's type, code and stack frames. Its message may quote user data, so it is omitted. */
export function logError(functionName: string, error: unknown): void {
  const { name, code, stack } = Object(error) as Partial<Error & { code: unknown }>;
  logger.write({
    severity: 'ERROR',
    message: `${functionName} failed`,
    functionName,
    errorName: name,
    errorCode: code,
    stackFrames: stack?.split('\n').filter((line) => line.startsWith('    at ')),
  });
}
