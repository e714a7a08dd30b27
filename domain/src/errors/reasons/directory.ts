export const DIRECTORY_ERROR_CODES = {
  locationPermissionDenied: 'permission-denied',
  locationUnavailable: 'unavailable',
  alreadyVerified: 'failed-precondition',
  adminNotVerifiable: 'failed-precondition',
  applicationChanged: 'failed-precondition',
  contactUnavailable: 'failed-precondition',
  contactRequestOpen: 'already-exists',
  contactRequestAnswered: 'failed-precondition',
} as const;
