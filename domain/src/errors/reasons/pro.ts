export const PRO_ERROR_CODES = {} as const;
