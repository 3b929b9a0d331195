/** The server enforces the limit. The app repeats it so that no form is filled in only to be refused. */
export const MAX_SKATER_COUNT = 10;
