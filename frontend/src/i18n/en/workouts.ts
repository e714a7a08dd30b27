export const workouts = { errors: {}, validation: {} } as const;
