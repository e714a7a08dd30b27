export const settings = { errors: {}, validation: {} } as const;
