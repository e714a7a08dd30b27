export const market = { errors: {}, validation: {} } as const;
