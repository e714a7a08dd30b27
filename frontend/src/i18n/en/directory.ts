export const directory = { errors: {}, validation: {} } as const;
