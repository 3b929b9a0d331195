import type { checkIn as englishCheckIn } from '../en/checkIn';
import type { Translations } from '../translations';

export const checkIn: Translations<typeof englishCheckIn> = {};
