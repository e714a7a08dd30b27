export const MEAL_PLANS_ERROR_CODES = {} as const;
