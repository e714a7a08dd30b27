export const MARKET_ERROR_CODES = {
  inviteCodeUnknown: 'not-found',
  inviteCodeOwn: 'invalid-argument',
  referralVoid: 'failed-precondition',
  browserUnavailable: 'unavailable',
  sharingUnavailable: 'unavailable',
} as const;
