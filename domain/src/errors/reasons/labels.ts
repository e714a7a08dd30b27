export const LABELS_ERROR_CODES = {
  labelImageBlank: 'invalid-argument',
  labelImageCorrupt: 'invalid-argument',
  labelImageTooLarge: 'invalid-argument',
} as const;
