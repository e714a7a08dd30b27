export const MEALS_ERROR_CODES = {} as const;
