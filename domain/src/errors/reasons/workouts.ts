export const WORKOUTS_ERROR_CODES = {
  fileTooLarge: 'invalid-argument',
  importFormatUnknown: 'invalid-argument',
  importEmpty: 'invalid-argument',
  importRowMalformed: 'invalid-argument',
  importValueMissing: 'invalid-argument',
  importValueInvalid: 'invalid-argument',
  importDateInvalid: 'invalid-argument',
  importWorkoutTooLarge: 'invalid-argument',
} as const;
