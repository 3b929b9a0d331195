import type { clubAdministration as englishClubAdministration } from '../en/clubAdministration';
import type { Translations } from '../translations';

export const clubAdministration: Translations<typeof englishClubAdministration> = {};
