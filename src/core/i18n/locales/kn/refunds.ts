import type { refunds as englishRefunds } from '../en/refunds';
import type { Translations } from '../translations';

export const refunds: Translations<typeof englishRefunds> = {};
