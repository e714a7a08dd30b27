export const admin = { errors: {}, validation: {} } as const;
