export const LABELS_ERROR_CODES = {} as const;
