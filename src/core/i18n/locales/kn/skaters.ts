import type { skaters as englishSkaters } from '../en/skaters';
import type { Translations } from '../translations';

export const skaters: Translations<typeof englishSkaters> = {};
