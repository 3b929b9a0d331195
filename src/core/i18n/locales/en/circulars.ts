export const circulars = {} as const;
