import type { records as englishRecords } from '../en/records';
import type { Translations } from '../translations';

export const records: Translations<typeof englishRecords> = {};
