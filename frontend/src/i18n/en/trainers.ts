export const trainers = { errors: {}, validation: {} } as const;
