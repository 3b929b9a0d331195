import type { home as englishHome } from '../en/home';
import type { Translations } from '../translations';

export const home: Translations<typeof englishHome> = {};
