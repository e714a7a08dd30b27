export const pro = { errors: {}, validation: {} } as const;
