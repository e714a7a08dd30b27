export const meals = { errors: {}, validation: {} } as const;
