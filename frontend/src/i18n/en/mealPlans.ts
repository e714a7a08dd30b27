export const mealPlans = { errors: {}, validation: {} } as const;
