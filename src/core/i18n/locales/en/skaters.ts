export const skaters = {} as const;
