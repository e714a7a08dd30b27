import { ACCOUNTS_ERROR_CODES } from './reasons/accounts';
import { COMMON_ERROR_CODES } from './reasons/common';
import { COMMUNITY_ERROR_CODES } from './reasons/community';
import { DIRECTORY_ERROR_CODES } from './reasons/directory';
import { LABELS_ERROR_CODES } from './reasons/labels';
import { MARKET_ERROR_CODES } from './reasons/market';
import { MEAL_PLANS_ERROR_CODES } from './reasons/mealPlans';
import { PRODUCTS_ERROR_CODES } from './reasons/products';
import { PRO_ERROR_CODES } from './reasons/pro';
import { TRAINERS_ERROR_CODES } from './reasons/trainers';
import { WORKOUTS_ERROR_CODES } from './reasons/workouts';

/** Maps each error reason to the status code that a callable answers with. */
export const ERROR_CODES = {
  ...COMMON_ERROR_CODES,
  ...ACCOUNTS_ERROR_CODES,
  ...PRODUCTS_ERROR_CODES,
  ...LABELS_ERROR_CODES,
  ...WORKOUTS_ERROR_CODES,
  ...PRO_ERROR_CODES,
  ...MEAL_PLANS_ERROR_CODES,
  ...COMMUNITY_ERROR_CODES,
  ...DIRECTORY_ERROR_CODES,
  ...MARKET_ERROR_CODES,
  ...TRAINERS_ERROR_CODES,
};

export type ErrorReason = keyof typeof ERROR_CODES;
export type ErrorParameters = Record<string, string | number>;

/**
 * An expected failure. `message` is for logs and holds no personal data. The app shows the
 * translation of `reason`, interpolated with `parameters`.
 */
export class AppError extends Error {
  readonly reason: ErrorReason;
  readonly parameters: ErrorParameters;

  constructor(reason: ErrorReason, message: string, parameters: ErrorParameters = {}) {
    super(message);
    this.name = 'AppError';
    this.reason = reason;
    this.parameters = parameters;
  }
}

export function isErrorReason(value: unknown): value is ErrorReason {
  return typeof value === 'string' && Object.hasOwn(ERROR_CODES, value);
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof AppError && (error.reason === 'offline' || error.reason === 'timeout');
}
