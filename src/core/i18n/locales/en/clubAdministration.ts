export const clubAdministration = {} as const;
