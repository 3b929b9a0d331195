import type { districts as englishDistricts } from '../en/districts';
import type { Translations } from '../translations';

export const districts: Translations<typeof englishDistricts> = {};
