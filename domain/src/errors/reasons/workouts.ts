export const WORKOUTS_ERROR_CODES = {} as const;
