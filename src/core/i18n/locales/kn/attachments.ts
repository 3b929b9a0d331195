import type { attachments as englishAttachments } from '../en/attachments';
import type { Translations } from '../translations';

export const attachments: Translations<typeof englishAttachments> = {};
