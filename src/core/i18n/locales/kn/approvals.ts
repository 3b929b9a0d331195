import type { approvals as englishApprovals } from '../en/approvals';
import type { Translations } from '../translations';

export const approvals: Translations<typeof englishApprovals> = {};
