export const PRODUCTS_ERROR_CODES = {} as const;
