export const community = { errors: {}, validation: {} } as const;
