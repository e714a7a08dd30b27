export const TRAINERS_ERROR_CODES = {
  inviteeUnknown: 'not-found',
  inviteeIsSelf: 'invalid-argument',
  inviteeIsClient: 'already-exists',
  invitationTooSoon: 'failed-precondition',
  invitationClosed: 'failed-precondition',
  clientLimitReached: 'resource-exhausted',
  clientHasTrainer: 'failed-precondition',
  clientLinkInactive: 'permission-denied',
  programLimitReached: 'resource-exhausted',
  startDateOutOfRange: 'invalid-argument',
} as const;
