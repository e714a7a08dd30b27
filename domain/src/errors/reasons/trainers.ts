export const TRAINERS_ERROR_CODES = {} as const;
