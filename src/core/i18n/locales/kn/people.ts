import type { people as englishPeople } from '../en/people';
import type { Translations } from '../translations';

export const people: Translations<typeof englishPeople> = {};
