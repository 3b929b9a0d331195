import type { payments as englishPayments } from '../en/payments';
import type { Translations } from '../translations';

export const payments: Translations<typeof englishPayments> = {};
