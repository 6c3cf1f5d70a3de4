export const badge = {} as const;
