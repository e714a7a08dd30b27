export const COMMUNITY_ERROR_CODES = {
  workoutRequired: 'failed-precondition',
  localDateNotCurrent: 'failed-precondition',
  textHasLink: 'invalid-argument',
  textHasDiscountCode: 'invalid-argument',
  textHasSlur: 'invalid-argument',
  workoutTitleRefused: 'invalid-argument',
  blockedByAuthor: 'permission-denied',
  blockLimitReached: 'failed-precondition',
  reportResolved: 'failed-precondition',
  adminNotSuspendable: 'failed-precondition',
} as const;
