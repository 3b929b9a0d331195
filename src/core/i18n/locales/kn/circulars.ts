import type { circulars as englishCirculars } from '../en/circulars';
import type { Translations } from '../translations';

export const circulars: Translations<typeof englishCirculars> = {};
