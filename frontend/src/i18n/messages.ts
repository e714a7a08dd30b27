import { AppError, type ErrorReason } from '@fuelmark/domain/errors';
import type { z } from 'zod';
import { i18n } from '.';
import { formatNumber } from './format';

export function getErrorReason(error: unknown): ErrorReason {
  return error instanceof AppError ? error.reason : 'internal';
}

export function getErrorMessage(error: unknown): string {
  const parameters = error instanceof AppError ? error.parameters : {};
  const key: string = getErrorReason(error);
  return i18n.t(key, { ...parameters, ns: 'errors', defaultValue: key });
}

/** Translates a field's error: either a key in `validation`, or text from getIssueMessage. */
export function getValidationMessage(message: string | undefined): string | undefined {
  return message && i18n.t(message, { ns: 'validation', defaultValue: message });
}

/** Words the failure of a zod check that has no message of its own. */
export function getIssueMessage(issue: z.core.$ZodRawIssue): string {
  const t = i18n.getFixedT(null, 'validation');
  if (issue.input === '' || issue.input === null || issue.input === undefined) return t('required');
  if (issue.code === 'too_small') {
    const limit = formatNumber(Number(issue.minimum), 2);
    if (issue.origin === 'string') return t('textTooShort', { limit });
    if (issue.origin === 'array') return t('listTooShort', { limit });
    return t(issue.inclusive ? 'numberTooSmall' : 'numberNotAbove', { limit });
  }
  if (issue.code === 'too_big') {
    const limit = formatNumber(Number(issue.maximum), 2);
    if (issue.origin === 'string') return t('textTooLong', { limit });
    return t(issue.origin === 'array' ? 'listTooLong' : 'numberTooBig', { limit });
  }
  return t(
    issue.code === 'invalid_type' && issue.expected === 'int' ? 'integerRequired' : 'invalid',
  );
}
