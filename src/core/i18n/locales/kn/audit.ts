import type { audit as englishAudit } from '../en/audit';
import type { Translations } from '../translations';

export const audit: Translations<typeof englishAudit> = {};
