export const queries = {} as const;
