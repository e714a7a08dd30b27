import {
  AppError,
  type ErrorParameters,
  type ErrorReason,
  isErrorReason,
} from '@fuelmark/domain/errors';

const REASON_BY_FIREBASE_CODE: Record<string, ErrorReason> = {
  unavailable: 'offline',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'permissionDenied',
  'invalid-argument': 'invalidInput',
  // The SDK reports a network failure as `internal`. A server fault carries a reason instead.
  'functions/internal': 'offline',
  'functions/unavailable': 'offline',
  'functions/deadline-exceeded': 'timeout',
  'functions/resource-exhausted': 'rateLimited',
  'functions/unauthenticated': 'signInRequired',
  'auth/network-request-failed': 'offline',
  'auth/too-many-requests': 'rateLimited',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'emailInvalid',
  'auth/weak-password': 'passwordWeak',
  'auth/password-does-not-meet-requirements': 'passwordWeak',
  'auth/invalid-credential': 'credentialsInvalid',
  'auth/user-not-found': 'credentialsInvalid',
  'auth/wrong-password': 'credentialsInvalid',
  'auth/user-disabled': 'accountInactive',
};

interface FirebaseFailure {
  code?: string;
  details?: { reason?: unknown; parameters?: ErrorParameters };
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const { code = '', details }: FirebaseFailure = Object(error);
  if (isErrorReason(details?.reason)) {
    return new AppError(details.reason, String(error), details.parameters);
  }
  return new AppError(REASON_BY_FIREBASE_CODE[code] ?? 'internal', String(error));
}
