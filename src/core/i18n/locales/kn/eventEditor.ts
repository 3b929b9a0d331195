import type { eventEditor as englishEventEditor } from '../en/eventEditor';
import type { Translations } from '../translations';

export const eventEditor: Translations<typeof englishEventEditor> = {};
