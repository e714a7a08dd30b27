export const MARKET_ERROR_CODES = {} as const;
