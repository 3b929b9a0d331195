import type { directory as englishDirectory } from '../en/directory';
import type { Translations } from '../translations';

export const directory: Translations<typeof englishDirectory> = {};
