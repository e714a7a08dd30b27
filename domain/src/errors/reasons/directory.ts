export const DIRECTORY_ERROR_CODES = {} as const;
