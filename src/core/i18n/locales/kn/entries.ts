import type { entries as englishEntries } from '../en/entries';
import type { Translations } from '../translations';

export const entries: Translations<typeof englishEntries> = {};
