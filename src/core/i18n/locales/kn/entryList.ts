import type { entryList as englishEntryList } from '../en/entryList';
import type { Translations } from '../translations';

export const entryList: Translations<typeof englishEntryList> = {};
