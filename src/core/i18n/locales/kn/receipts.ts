import type { receipts as englishReceipts } from '../en/receipts';
import type { Translations } from '../translations';

export const receipts: Translations<typeof englishReceipts> = {};
