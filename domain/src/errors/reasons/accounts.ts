export const ACCOUNTS_ERROR_CODES = {
  usernameTaken: 'already-exists',
  emailInUse: 'already-exists',
  emailInvalid: 'invalid-argument',
  passwordWeak: 'invalid-argument',
  credentialsInvalid: 'unauthenticated',
  passwordIncorrect: 'unauthenticated',
  recentSignInRequired: 'failed-precondition',
  exportInterrupted: 'aborted',
} as const;
