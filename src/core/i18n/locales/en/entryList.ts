export const entryList = {} as const;
