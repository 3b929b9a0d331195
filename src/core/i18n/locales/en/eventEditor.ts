export const eventEditor = {} as const;
